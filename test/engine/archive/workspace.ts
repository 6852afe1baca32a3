import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { createTestDependencies } from '../../support/test-dependencies';

/** Gives each test an empty directory, and engine dependencies that keep their state inside it. */
export function setUpWorkspace() {
  let directory;
  beforeEach(() => {
    directory = fs.mkdtempSync(join(tmpdir(), 'engine-workspace-'));
  });
  afterEach(() => fs.rmSync(directory, { recursive: true, force: true }));

  const getPath = (path) => join(directory, path);
  return {
    getPath,
    getDependencies: () => createTestDependencies(getPath('state')),
    listStagedPaths: () => Object.keys(readTree(getPath('state/staging'))),
  };
}

/** Keys are relative paths. A path that ends with a slash is a directory. */
export function writeTree(directory, tree) {
  fs.mkdirSync(directory, { recursive: true });
  for (const [path, content] of Object.entries(tree)) {
    const absolutePath = join(directory, path);
    fs.mkdirSync(path.endsWith('/') ? absolutePath : dirname(absolutePath), { recursive: true });
    if (!path.endsWith('/')) fs.writeFileSync(absolutePath, content);
  }
}

/** Returns the files and empty directories under `directory`, in the format of `writeTree`. */
export function readTree(directory, encoding = 'utf8') {
  const tree = {};
  if (!fs.existsSync(directory)) return tree;
  for (const path of fs.readdirSync(directory, { recursive: true })) {
    const absolutePath = join(directory, path);
    const status = fs.lstatSync(absolutePath);
    if (status.isFile()) tree[path] = fs.readFileSync(absolutePath, encoding);
    if (status.isDirectory() && fs.readdirSync(absolutePath).length === 0) tree[`${path}/`] = '';
  }
  return tree;
}
