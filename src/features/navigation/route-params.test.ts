import fc from 'fast-check';

import { createHref, decodeRouteParams } from './route-params';

const codeUnits = fc.integer({ min: 0, max: 0xffff }).map(String.fromCharCode);
const paths = fc.string({ unit: fc.oneof(codeUnits, fc.constantFrom('%', '~', '/', '?', '#')) });

test('any path survives a route, even when the router decodes the parameter again', () => {
  const property = fc.property(paths, (path) => {
    const { data } = createHref('/browse', { path }).params;
    expect(decodeRouteParams({ data: decodeURIComponent(data) })).toEqual({ path });
  });
  fc.assert(property, { seed: 1 });
});
