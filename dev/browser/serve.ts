// Serves the browser entry: with hot reloading, or as a production build with `--production`.
import { parseArgs } from 'node:util';
import { build, createServer, preview } from 'vite';
import { PORTS } from '../emulators/environment';
import { createViteConfig } from './vite.config';

async function serveDevelopmentBuild(port: number): Promise<void> {
  const server = await createServer(createViteConfig('development', port));
  await server.listen();
}

async function serveProductionBuild(port: number): Promise<void> {
  await build(createViteConfig('production', port));
  await preview(createViteConfig('production', port));
}

const { values: options } = parseArgs({
  options: { production: { type: 'boolean' }, port: { type: 'string' } },
});
const serveBuild = options.production ? serveProductionBuild : serveDevelopmentBuild;
void serveBuild(Number(options.port ?? PORTS.web));
