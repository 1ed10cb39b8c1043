import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Holds everything that the tooling generates. Ignored by git. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/out');
