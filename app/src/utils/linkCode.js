// Reads the code of an invitation or reset link.

/** Takes the whole link or just its code, even broken over lines or with punctuation around it. */
export function codeFrom(pasted) {
  const text = pasted.replace(/\s+/g, '');
  return /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text;
}
