import { formatFileSize } from './formatFileSize';

test.each([
  [0, '0 B'],
  [49_000, '48 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [1.5 * 1024 * 1024, '1,5 MB'],
])('writes %d bytes as "%s"', (byteCount, expected) => {
  expect(formatFileSize(byteCount, ',')).toBe(expected);
});
