import { randomUUID } from 'node:crypto';
import { plainPhoto, sampleKyc } from '../../dev/town/kycForm.js';
import { TOWN_CENTRE } from '../../dev/town/people.js';

const [kyc, photo] = await Promise.all([sampleKyc(), plainPhoto('tan', { width: 64, height: 64 })]);

export const SAMPLE_PROFILE = {
  name: 'Sunita Devi',
  dob: '1988-03-14',
  skills: [{ skillId: 'cleaning', hourlyRate: 180 }],
  availability: [{ weekday: 4, start: '09:00', end: '18:00' }],
  homeLat: TOWN_CENTRE.lat,
  homeLng: TOWN_CENTRE.lng,
  radiusKm: 5,
};

export const sampleJob = ({ customerId, startAt }) => ({
  id: randomUUID(),
  customerId,
  skillId: 'cleaning',
  description: 'Sweep and mop.',
  ...TOWN_CENTRE,
  approxArea: '5th Block',
  address: 'Flat 302',
  startAt,
  hours: 2,
  offeredRate: 200,
});

const message = () => ({ id: randomUUID(), text: 'नमस्ते' });
const review = () => ({ stars: 5, text: 'Good' });
const credential = (response) => ({
  id: 'AAAA',
  rawId: 'AAAA',
  type: 'public-key',
  response: { clientDataJSON: 'e30', ...response },
});

/** Well-formed input for each route that needs any: its body, form or query. */
const INPUTS = {
  'POST /auth/otp': ({ worker }) => ({ phone: worker.phone, language: 'hi' }),
  'POST /auth/verify': ({ worker }) => ({
    phone: worker.phone,
    code: '123456',
    language: 'hi',
    noticeVersion: 1,
  }),
  'POST /auth/passkey/verify': () => credential({ authenticatorData: 'AAAA', signature: 'AAAA' }),
  'POST /me/passkeys': () => credential({ attestationObject: 'AAAA' }),
  'PUT /me/profile': () => SAMPLE_PROFILE,
  'PUT /me/location': () => ({ ...TOWN_CENTRE, source: 'gps', radiusKm: 8 }),
  'PUT /me/photo': () => ({ photo }),
  'PUT /me/online': () => ({ online: true }),
  'PUT /me/preferences': () => ({ language: 'hi', travelMode: 'cycle', mutedKinds: [] }),
  'POST /kyc': () => ({ ...kyc, front: photo, selfie: photo }),
  'PUT /me/payout-account': () => ({
    payoutMethod: 'bank',
    accountNumber: '123456789012',
    ifsc: 'SBIN0001234',
    code: '123456',
  }),
  'GET /rates': () => ({ lat: '12.93', lng: '77.62' }),
  'POST /bids': ({ job }) => ({ id: randomUUID(), jobId: job.id, rate: 220, note: 'I live nearby' }),
  'POST /jobs/:id/arrived': ({ job }) => ({ lat: job.lat, lng: job.lng, mocked: false }),
  'POST /jobs/:id/start': ({ job }) => ({ code: job.startCode }),
  'POST /jobs/:id/overtime': () => ({ hours: 1 }),
  'POST /jobs/:id/cancel': () => ({ reason: 'other' }),
  'POST /jobs/:id/route': () => ({ ...TOWN_CENTRE, mode: 'walk' }),
  'POST /jobs/:id/review': review,
  'GET /earnings/days': ({ job }) => ({ from: '2027-01-01T00:00:00+05:30', to: job.startAt }),
  'POST /payouts': () => ({ id: randomUUID() }),
  'POST /bank/events': () => ({ payoutId: randomUUID(), status: 'paid', reference: 'UTR1' }),
  'POST /notifications/read': ({ job }) => ({ ids: [randomUUID()], targetId: job.id }),
  'POST /notifications/received': () => ({ ids: [randomUUID()] }),
  'POST /tickets': ({ job }) => ({ ...message(), category: 'job', jobId: job.id }),
  'POST /tickets/:id/messages': message,
  'POST /account/delete': () => ({ confirmation: 'DELETE' }),
  'PUT /partner/customers/:id': () => ({ name: 'Anita R.', phone: '9845012345', verified: true }),
  'POST /partner/jobs': ({ job }) => sampleJob(job),
  'POST /partner/jobs/:id/award': ({ bid }) => ({ bidId: bid.id }),
  'POST /partner/jobs/:id/overtime': () => ({ hours: 1 }),
  'POST /partner/jobs/:id/capture': () => ({ captured: true }),
  'POST /partner/jobs/:id/review': review,
  'POST /partner/jobs/:id/messages': message,
  'POST /office/kyc/:workerId': () => ({ status: 'rejected', reason: 'The photo is blurred.' }),
  'POST /office/tickets/:id/messages': message,
  'POST /office/jobs/:id/complete': () => ({ hours: 2 }),
};

export const SAMPLE_EVENTS = {
  'location:ping': ({ job, now }) => ({ jobId: job.id, ...TOWN_CENTRE, at: now().toISOString() }),
  'chat:send': ({ job }) => ({ ...message(), jobId: job.id }),
};

/** A worker with one record of each kind that a path can name, and a job at `stage`. */
export async function setScene(world, stage = 'in_progress') {
  const worker = await world.worker();
  const job = await world.jobAt(stage, worker);
  const ticket = await worker.post('/tickets', { category: 'other', text: 'A question' });
  const { rows } = await world.db.pool.query(
    `insert into passkeys (credential_id, worker_id, public_key, counter, created_at)
     values ($1, $2, '', 0, now()) returning id`,
    [randomUUID(), worker.id],
  );
  const { partnerKey, officeKey } = world.ctx.settings;
  const tokens = {
    worker: worker.token,
    leavingWorker: worker.token,
    partner: partnerKey,
    office: officeKey,
  };
  return { worker, job, bid: job.bids[0], ticket, passkey: rows[0], tokens, now: world.now };
}

function sampleParams(url, { worker, job, bid, ticket, passkey }) {
  const idUnder = { jobs: job.id, bids: bid.id, tickets: ticket.id, passkeys: passkey.id };
  const named = { jobId: job.id, workerId: worker.id, skillId: 'cleaning', image: 'front', token: 'token' };
  const params = [...url.matchAll(/(?<=(\w+)\/):(\w+)/g)];
  return Object.fromEntries(
    params.map(([, under, name]) => [name, named[name] ?? idUnder[under] ?? randomUUID()]),
  );
}

/** A well-formed call of `route` about the scene's records, from the caller that it is meant for. */
export const sampleCall = (route, scene) => ({
  token: scene.tokens[route.access],
  params: sampleParams(route.url, scene),
  input: INPUTS[route.line]?.(scene),
});

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

export function asForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : asText(value));
  return form;
}

function encode({ method, schema }, input) {
  if (input === undefined) return {};
  if (schema.form) return { payload: asForm(input) };
  if (method !== 'GET') return { payload: JSON.stringify(input), type: 'application/json' };
  return { search: `?${new URLSearchParams(asForm(input))}` };
}

/** Makes the call. `raw` replaces the encoded input with its own `payload` and `type`, or `search`. */
export async function send(world, route, { token, params, input, raw }) {
  const { payload, type, search = '' } = raw ?? encode(route, input);
  const { statusCode, headers, body } = await world.app.inject({
    method: route.method,
    url: route.url.replace(/:(\w+)/g, (_, name) => params[name]) + search,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...(type && { 'content-type': type }) },
    payload,
  });
  const { code, message } = headers['content-type']?.includes('json') ? JSON.parse(body) : {};
  return { status: statusCode, code, message };
}
