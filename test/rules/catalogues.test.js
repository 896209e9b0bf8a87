import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TICKET_CATEGORIES, TICKET_CAUSES } from '../../rules/messages.js';
import { kindOf, NOTIFICATION_TYPES } from '../../rules/notificationKinds.js';
import { relatedSkillIds, SKILL_IDS, SKILLS } from '../../rules/skills.js';

test('every skill has its own id, and a name in both languages', () => {
  assert.equal(new Set(SKILL_IDS).size, 24);
  for (const { names } of SKILLS) {
    assert.match(names.en, /^[A-Za-z ]+$/);
    assert.match(names.hi, /^[\p{Script=Devanagari} -]+$/u);
  }
});

test("related skills cross categories, and leave out the worker's own", () => {
  assert.deepEqual(relatedSkillIds(['loading', 'construction']), ['painting', 'delivery']);
});

test('every notification but the test alert has a switch', () => {
  assert.deepEqual(
    NOTIFICATION_TYPES.filter((type) => !kindOf(type)),
    ['test_alert'],
  );
});

test('a ticket that the server opens has a category that the app knows', () => {
  for (const { category } of Object.values(TICKET_CAUSES)) assert.ok(TICKET_CATEGORIES.includes(category));
});
