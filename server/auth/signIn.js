import { DATA_NOTICE_VERSION } from '../../rules/identity.js';
import { readPhone } from '../../rules/typedInput.js';
import { Refusal } from '../core/refusal.js';
import { enrolWorker, languageOfPhone } from '../workers/sql.js';
import { sendCode, withCode } from './codes.js';
import { openSession } from './sessions.js';

export function mobileNumber(typed) {
  const { phone, problem } = readPhone(typed);
  if (problem) throw new Refusal(problem);
  return phone;
}

export async function requestCode(ctx, { phone: typed, language }) {
  const phone = mobileNumber(typed);
  await sendCode(ctx, phone, language ?? (await languageOfPhone(ctx.db, phone)) ?? 'en');
}

/** The sign-in screen shows the data notice, so signing in records the consent to it. */
export function signInWithCode(ctx, { phone: typed, code, language, noticeVersion = DATA_NOTICE_VERSION }) {
  const phone = mobileNumber(typed);
  return withCode(ctx, { phone, code }, async (tx) =>
    openSession(tx, await enrolWorker(tx.db, { phone, language, noticeVersion, now: ctx.clock.now() })),
  );
}
