// The ids of some rows, in their order.

export const idsOf = (rows) => rows.map(({ id }) => id);
