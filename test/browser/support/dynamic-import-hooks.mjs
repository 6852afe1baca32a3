// Playwright compiles TypeScript to CommonJS but leaves `import()` to Node, which cannot load it.
// A module that exports `then` makes `import()` resolve with the result of Playwright's `require`.
export function load(url, context, loadNext) {
  if (!/\/(modules|src|dev)\/.*\.ts$/.test(url)) return loadNext(url, context);
  const source = `
    import { createRequire } from 'node:module';
    import { fileURLToPath } from 'node:url';
    const path = fileURLToPath(import.meta.url);
    export const then = (resolve) => resolve(createRequire(path)(path));`;
  return { format: 'module', source, shortCircuit: true };
}
