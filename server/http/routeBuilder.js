import { z } from 'zod';
import { readForm } from '../core/forms.js';
import { done, DONE, id, skillId } from '../core/schemas.js';
import { accessChecks } from './access.js';

const PATH_PARAMS = {
  id,
  jobId: id,
  workerId: id,
  skillId,
  image: z.enum(['front', 'selfie']),
  token: z.string().regex(/^[\w-]{1,64}$/),
};

const CREDENTIALS = { worker: 'worker', leavingWorker: 'worker', partner: 'partner', office: 'office' };

function schemaFor(url, access, { summary, query, body, form, reply = done, produces }) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const credential = CREDENTIALS[access];
  return {
    summary,
    tags: [credential ?? 'public'],
    security: credential ? [{ [credential]: [] }] : [],
    ...(names.length > 0 && {
      params: z.object(Object.fromEntries(names.map((name) => [name, PATH_PARAMS[name]]))),
    }),
    ...(query && { querystring: z.object(query) }),
    ...(body && { body }),
    ...(form && { form }),
    ...(produces ? { produces: [produces] } : { response: { 200: reply } }),
  };
}

/**
 * Gives `route.worker('POST /bids', { summary, body, reply }, handler)` and its like, so that no route can
 * be declared without saying who may call it. With no `reply` schema, the answer is `{ ok: true }`.
 */
export function routeBuilder(app, ctx) {
  const declare = (access, onRequest) => (line, spec, handle) => {
    const [method, url] = line.split(' ');
    app.route({
      method,
      url,
      onRequest,
      config: { access },
      schema: schemaFor(url, access, spec),
      async handler(request, reply) {
        if (spec.form) request.body = await readForm(request, spec.form);
        if (spec.produces) reply.type(spec.produces);
        reply.header('cache-control', 'no-store');
        const result = await handle(request, reply);
        return spec.reply || spec.produces ? result : DONE;
      },
    });
  };
  return Object.fromEntries(
    Object.entries(accessChecks(app, ctx)).map(([access, check]) => [access, declare(access, check)]),
  );
}
