import { ROOT } from '../../dev/environment.js';
import { RATE_LIMITS } from '../../server/core/limits.js';
import { createHttpServer } from '../../server/http/httpServer.js';
import { addRoutes } from '../../server/http/routes.js';
import { newSigningSecret } from './localGateway.js';

export const OPEN_API_FILE = `${ROOT}docs/openapi.json`;

// zod bounds every integer by the largest that JavaScript holds.
const withoutNoise = (key, value) =>
  typeof value === 'number' && Math.abs(value) === Number.MAX_SAFE_INTEGER ? undefined : value;

/** Declares the product's routes with no database behind them. Gives them, and their OpenAPI file. */
export async function readRouteTable() {
  const settings = {
    log: { level: 'silent' },
    rateLimits: RATE_LIMITS,
    bank: { secret: newSigningSecret() },
    passkeys: {},
  };
  const app = await createHttpServer({ settings });
  const routes = [];
  app.addHook('onRoute', ({ method, url, config, schema }) => {
    if (method !== 'HEAD')
      routes.push({ line: `${method} ${url}`, method, url, access: config?.access, schema });
  });
  addRoutes(app, { settings });
  await app.ready();
  const openApi = `${JSON.stringify(app.swagger(), withoutNoise, 1)}\n`;
  await app.close();
  return { routes, openApi };
}
