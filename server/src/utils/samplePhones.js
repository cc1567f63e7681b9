// Mobile numbers for sample and practice sellers, who are never really texted.

// The 30 that the ACMA reserves for fiction, each of which follows 0491 57.
const RESERVED = `
  0156 0157 0158 0159 0110 0313 0737 1266 1491 1804 2549 2665 2983 3087 3770
  4118 4632 5254 5789 6398 6801 7426 7644 8148 8888 8957 9212 9455 9760 0006`
  .trim()
  .split(/\s+/)
  .map((ending) => `+6149157${ending}`);

/** A reserved number while they last, and then one that counts on from the last of them. */
export const samplePhone = (index) =>
  RESERVED[index] ?? `+${Number(RESERVED.at(-1)) + index - RESERVED.length + 1}`;
