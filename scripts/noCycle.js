// A lint rule against files that import each other. The import plugin's own rule resolves every
// import again for each file that leads to it, which takes minutes here.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const RELATIVE_IMPORT = /\b(?:from |import |import\()'(\.[^']*)'/g;
const ENDINGS = ['', '/index'].flatMap((name) =>
  ['', '.web', '.ios', '.android', '.native'].map((platform) => `${name}${platform}.js`),
);

const importsByFile = new Map();

/** An import without an ending leads to the file of every platform. */
const importsIn = (file, text) =>
  [...text.matchAll(RELATIVE_IMPORT)]
    .flatMap(([, name]) => ['', ...ENDINGS].map((ending) => path.join(file, '..', name + ending)))
    .filter((target) => /\.m?js$/.test(target) && existsSync(target));

function importsOf(file) {
  if (!importsByFile.has(file))
    importsByFile.set(file, importsIn(file, readFileSync(file, 'utf8')));
  return importsByFile.get(file);
}

/** The shortest chain of imports that leads from `start` back to it, if there is one. */
function findCycle(start) {
  const chains = new Map([[start, [start]]]);
  for (const [file, chain] of chains) {
    for (const target of importsOf(file)) {
      if (target === start) return [...chain, start];
      if (!chains.has(target)) chains.set(target, [...chain, target]);
    }
  }
}

export const noCycle = {
  create: (context) => ({
    Program(node) {
      const { cwd, filename, sourceCode } = context;
      // An editor lints text that is newer than what was read before.
      importsByFile.set(filename, importsIn(filename, sourceCode.text));
      const names = findCycle(filename)?.map((file) => path.relative(cwd, file));
      if (names) context.report({ node, message: `Import cycle: ${names.join(' > ')}` });
    },
  }),
};
