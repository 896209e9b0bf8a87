import assert from 'node:assert/strict';
import { test } from 'node:test';
import { restockJobBoard } from '../../../dev/town/jobBoard.js';
import { MEENA, RAVI, SUNITA } from '../../../dev/town/people.js';
import { openTown } from '../../../dev/town/town.js';
import { DAY_MS, MINUTE_MS, startOfIndianDay, toMs } from '../../../rules/indianTime.js';
import { assertFields } from '../../support/outcomes.js';
import { startStillWorld } from '../../support/stillWorld.js';

const world = await startStillWorld();

const visitTown = async () => (await openTown(world)).close();

await visitTown();
const sunita = await world.signIn(SUNITA.phone);

async function assertTopCardsCanBeDoneNow() {
  for (const sort of ['nearest', 'best']) {
    const { jobs } = await sunita.get(`/jobs/matched?sort=${sort}`);
    assert.ok(jobs.length >= 8);
    for (const { startAt } of jobs.slice(0, 3)) {
      const minutes = (toMs(startAt) - world.now()) / MINUTE_MS;
      assert.ok(
        minutes >= 45 && minutes <= 150,
        `At ${world.now().toISOString()}, a ${sort} job starts in ${minutes} min`,
      );
    }
  }
}

async function assertSunitaHasSomethingToShow() {
  assertFields(await sunita.get('/me'), { kycStatus: 'verified', online: true, reliability: 100 });
  const { badges } = await sunita.get('/me/badges');
  const [{ skillId }] = (await sunita.get('/jobs/matched')).jobs;
  const { next, standing } = badges.find((badge) => badge.skillId === skillId);
  assert.deepEqual([next.jobsLeft, standing], [1, 'safe']);
  assert.ok(badges.every((badge) => !badge.uncelebrated));
  assert.ok((await sunita.get('/earnings')).balance >= 100_00);
}

test('the test logins are verified and one job short of a badge, pending, and rejected', async () => {
  await assertSunitaHasSomethingToShow();
  for (const [{ phone }, kycStatus] of [
    [RAVI, 'pending'],
    [MEENA, 'rejected'],
  ]) {
    assertFields(await (await world.signIn(phone)).get('/me'), { isNew: false, kycStatus });
  }
});

test('at any hour, the top cards start in 45 to 150 minutes', async () => {
  for (let minutes = 0; minutes < 24 * 60; minutes += 59) {
    await assertTopCardsCanBeDoneNow();
    await world.pass(59 * MINUTE_MS);
    await restockJobBoard(world);
  }
});

test('opened again a week later, just before midnight, the town is as ready', async () => {
  world.ctx.clock.moveTo(startOfIndianDay(world.fromNow(8 * DAY_MS)) - MINUTE_MS);
  await visitTown();
  await assertTopCardsCanBeDoneNow();
  await assertSunitaHasSomethingToShow();
  assert.ok((await sunita.get('/earnings')).today > 0);
});
