import { z } from 'zod';
import { SKILLS } from '../../rules/skills.js';
import { file } from '../core/forms.js';
import { pageSchema } from '../core/paging.js';
import { found } from '../core/refusal.js';
import { setLocation } from './area.js';
import { setOnline } from './duty.js';
import { describeWorker } from './me.js';
import { savePhoto, saveProfile } from './profile.js';
import { locationInput, preferencesInput, profileInput, worker } from './schemas.js';
import { findPhoto, updateWorker } from './sql.js';

/** Declares routes that change the signed-in worker and answer as `GET /me` does. */
export const workerChanges = (route, ctx) => (line, spec, change) =>
  route.worker(line, { ...spec, reply: worker }, async ({ workerId, body }) => {
    await change(ctx, workerId, body);
    return describeWorker(ctx, workerId);
  });

export function workerRoutes(route, ctx) {
  const skill = z.object({ id: z.string(), name: z.string(), category: z.string() });
  route.anyone('GET /skills', { summary: 'The skill catalogue', reply: pageSchema('skills', skill) }, () => ({
    skills: SKILLS,
    nextCursor: null,
  }));

  route.leavingWorker('GET /me', { summary: 'The signed-in worker', reply: worker }, ({ workerId }) =>
    describeWorker(ctx, workerId),
  );

  const change = workerChanges(route, ctx);
  change('PUT /me/profile', { summary: 'Saves the profile', body: profileInput }, saveProfile);
  change('PUT /me/location', { summary: 'Sets where jobs are sought', body: locationInput }, setLocation);
  change(
    'PUT /me/photo',
    { summary: 'Sets the profile photo', form: z.object({ photo: file }) },
    (ctx, workerId, { photo }) => savePhoto(ctx, workerId, photo),
  );
  change(
    'PUT /me/online',
    { summary: 'Goes online or off duty', body: z.object({ online: z.boolean() }) },
    (ctx, workerId, { online }) => setOnline(ctx, workerId, online),
  );
  change(
    'PUT /me/preferences',
    { summary: 'Sets language, way of travel or muted notifications', body: preferencesInput },
    ({ db }, workerId, preferences) => updateWorker(db, workerId, preferences),
  );

  route.anyone(
    'GET /photos/:id',
    { summary: 'A profile photo, by the unguessable id in its photoUrl', produces: 'image/jpeg' },
    async ({ params }, reply) => {
      const { jpeg } = found(await findPhoto(ctx.db, params.id));
      reply.header('cache-control', 'private, max-age=2592000, immutable');
      return jpeg;
    },
  );
}
