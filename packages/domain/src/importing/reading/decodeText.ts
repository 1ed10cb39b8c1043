import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { intersection } from 'es-toolkit';

/** In order of preference. A byte-order mark, which UTF-16 files have, overrides the choice. */
const SUPPORTED_ENCODINGS = ['UTF-8', 'windows-1252', 'ISO-8859-1'];

/** `analyse` makes one pass per encoding, so it gets the bytes around the first non-ASCII one. */
const SAMPLE_BYTES = 64 * 1024;
const MAX_ASCII_BYTE = 0x7f;

export function decodeText(bytes: Uint8Array): string {
  const sampleStart = Math.max(
    0,
    bytes.findIndex(byte => byte > MAX_ASCII_BYTE) - SAMPLE_BYTES / 2,
  );
  const candidates = analyse(bytes.subarray(sampleStart, sampleStart + SAMPLE_BYTES)).map(
    match => match.name,
  );
  return legacyHookDecode(bytes, intersection(SUPPORTED_ENCODINGS, candidates)[0]);
}
