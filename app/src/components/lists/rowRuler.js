// Works out where each row of a list lies from the heights that have been measured.
const FIRST_GUESS = 120;

/** A row goes by its first item's key. One that was never shown counts as tall as the first that was. */
export function createRowRuler() {
  const heights = new Map();
  let guess;
  let laidOut = null;

  function layOut(data, columns, keyOf) {
    const rows = [];
    for (let index = 0, offset = 0; index * columns < data.length; index += 1) {
      const length = heights.get(keyOf(data[index * columns])) ?? guess ?? FIRST_GUESS;
      rows.push({ index, offset, length });
      offset += length;
    }
    return { data, columns, rows };
  }

  return {
    note(key, height) {
      if (heights.get(key) === height) return;
      heights.set(key, height);
      guess ??= height;
      laidOut = null;
    },
    rowsOf(data, columns, keyOf) {
      if (laidOut?.data !== data || laidOut.columns !== columns)
        laidOut = layOut(data, columns, keyOf);
      return laidOut.rows;
    },
  };
}
