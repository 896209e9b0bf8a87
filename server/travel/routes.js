import { z } from 'zod';
import { TRAVEL_MODES } from '../../rules/travel.js';
import { point } from '../core/schemas.js';
import { routeToJob } from './directions.js';

const span = { meters: z.number(), seconds: z.number() };
const step = z.object({ instruction: z.string(), turn: z.string(), pointIndex: z.int(), ...span });

export function travelRoutes(route, ctx) {
  route.worker(
    'POST /jobs/:id/route',
    {
      summary: "The way from a point to the job, in the worker's language",
      body: z.object({ ...point, mode: z.enum(TRAVEL_MODES).default('walk') }),
      reply: z.object({
        points: z.array(z.object(point)),
        steps: z.array(step),
        ...span,
        estimated: z.boolean(),
      }),
    },
    ({ workerId, params, body }) => routeToJob(ctx, workerId, params.id, body),
  );
}
