import { decodeText } from './decodeText';

test.each(['latin1', 'utf8'])('decodes %s whose first accent is far into the file', encoding => {
  const text = `${'Plain row\r\n'.repeat(20_000)}Promoção\r\n`;
  expect(decodeText(new Uint8Array(Buffer.from(text, encoding))).slice(-10)).toBe('Promoção\r\n');
});
