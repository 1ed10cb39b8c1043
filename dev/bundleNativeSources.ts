import path from 'node:path';

/** Returns the entries of a source map's `sources` that are under `repositoryRoot`/dev. */
export function findDevSources(sources: string[], repositoryRoot: string): string[] {
  const devDirectory = path.join(repositoryRoot, 'dev', path.sep);
  return sources.filter(source => path.resolve(repositoryRoot, source).startsWith(devDirectory));
}
