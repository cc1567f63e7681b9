/** Values as the database takes them, with true and false as 1 and 0. */
export const withStoredFlags = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'boolean' ? Number(value) : value,
    ]),
  );
