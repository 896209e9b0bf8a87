import { createClient } from '../../dev/server/client.js';
import { SUNITA } from '../../dev/town/people.js';
import { openTown } from '../../dev/town/town.js';

/** The seeded town, standing still, and its verified worker. */
export async function sunitaInTown(world) {
  await (await openTown(world)).close();
  await world.anyone.post('/auth/otp', { phone: SUNITA.phone });
  const { token } = await world.anyone.post('/auth/verify', {
    phone: SUNITA.phone,
    code: world.codeSentTo(SUNITA.phone),
  });
  const client = createClient(world.url, token);
  return { ...client, token, phone: SUNITA.phone, id: (await client.get('/me')).id };
}

/** A pattern for a control whose name only begins with, or contains, these words. */
export const containing = (words) => new RegExp(words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
