// Copies only the named properties.

export const pick = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));
