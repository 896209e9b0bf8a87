import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import serveStatic from '@fastify/static';
import Fastify from 'fastify';
import { EXPO_ENV, ROOT } from '../../dev/environment.js';

/** Exports the browser build and serves it at `process.env.APP_URL`. Gives the function that stops it. */
export default async function serveApp() {
  // One build can serve many runs while only the tests change.
  const root = process.env.APP_BUILD || `${ROOT}out/web`;
  if (!process.env.APP_BUILD) {
    const env = { ...process.env, ...EXPO_ENV };
    await promisify(execFile)('npx', ['expo', 'export', '-p', 'web', '--output-dir', root, 'dev'], {
      cwd: ROOT,
      env,
    });
  }
  const files = Fastify({ forceCloseConnections: true }).register(serveStatic, { root });
  await files.listen({ host: '127.0.0.1', port: 0 });
  // WebAuthn takes a name, not an address.
  process.env.APP_URL = `http://localhost:${files.server.address().port}`;
  return () => files.close();
}
