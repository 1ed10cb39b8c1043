import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { intersection } from 'es-toolkit';

/** In order of preference. A byte-order mark, which UTF-16 files have, overrides the choice. */
const SUPPORTED_ENCODINGS = ['UTF-8', 'windows-1252', 'ISO-8859-1'];

/** `analyse` makes one pass for each encoding that it knows, so it gets a sample. */
const SAMPLE_BYTES = 64 * 1024;

export function decodeText(bytes: Uint8Array): string {
  const candidates = analyse(bytes.subarray(0, SAMPLE_BYTES)).map(match => match.name);
  return legacyHookDecode(bytes, intersection(SUPPORTED_ENCODINGS, candidates)[0]);
}
