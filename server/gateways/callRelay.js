import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { signedCaller } from './httpCall.js';

const BRIDGE = z.object({ number: z.string().regex(/^\+\d{8,15}$/) });

export function createCallRelayGateway({ timeoutMs = 5000, ...gateway }) {
  const call = signedCaller({ ...gateway, timeoutMs });
  return {
    /** A number that, dialled from `from`, rings `to` and shows neither to the other. */
    async maskedNumber({ jobId, from, to }) {
      const replySchema = BRIDGE.refine(({ number }) => number !== to);
      const bridge = await call('/bridges', {
        id: randomUUID(),
        payload: { jobId, from, to },
        replySchema,
        attempts: 2,
      });
      return bridge.number;
    },
  };
}
