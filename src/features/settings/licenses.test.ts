import { dependencies } from '../../../package.json';
import { packages } from './licenses.json';

test('the license list has every dependency (run `npm run licenses` after adding one)', () => {
  const listedNames = new Set(packages.map(({ name }) => name));
  expect(Object.keys(dependencies).filter((name) => !listedNames.has(name))).toEqual([]);
});
