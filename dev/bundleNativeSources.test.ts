import { findDevSources } from './bundleNativeSources';

const REPOSITORY_ROOT = '/home/dev/tidelane';

test('finds a module under dev/', () => {
  const source = `${REPOSITORY_ROOT}/dev/device/index.tsx`;

  expect(findDevSources([source], REPOSITORY_ROOT)).toEqual([source]);
});

test.each([
  'mobile/src/device/sharing.ts',
  'node_modules/library/dev/index.js',
  'devices/index.js',
])('ignores %s', relativePath => {
  expect(findDevSources([`${REPOSITORY_ROOT}/${relativePath}`], REPOSITORY_ROOT)).toEqual([]);
});
