// Opens a browser's file chooser. Only web twins import this.

/** `attributes` are those of the input. Resolves to the chosen files, which may be none. */
export const chooseFiles = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    input.onchange = input.oncancel = () => {
      resolve([...input.files]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
