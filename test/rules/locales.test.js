import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ROOT } from '../../dev/environment.js';
import { NOTIFICATION_TYPES } from '../../rules/notificationKinds.js';
import { WORKER_REFUSALS } from '../../rules/refusals.js';
import en from '../../src/locales/en/index.js';
import hi from '../../src/locales/hi/index.js';

const flat = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );
const [english, hindi] = [en, hi].map((words) => new Map(flat(words)));
const keys = new Set(
  [...english.keys()].map((key) => key.replace(/_(one|other)$|(?<=title)_cancelled$/, '')),
);

const source = readdirSync(`${ROOT}src`, { recursive: true })
  .filter((path) => path.endsWith('.js') && !/^locales.(en|hi)\b/.test(path))
  .map((path) => readFileSync(`${ROOT}src/${path}`, 'utf8'))
  .join('\n');
const found = (pattern) => [...source.matchAll(pattern)].map(([, match]) => match);

test('both languages have every key, with the same blanks to fill', () => {
  const blanks = (words) => new Map([...words].map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));
  assert.deepEqual(blanks(hindi), blanks(english));
});

test('every refusal, failure and notification has words, and its Hindi is Hindi', () => {
  for (const code of Object.keys(WORKER_REFUSALS))
    assert.match(hindi.get(`refusals.${code}`), /\p{Script=Devanagari}/u);
  for (const code of found(/new Failure\('(\w+)'/g))
    assert.ok(keys.has(`failures.${code}`) || keys.has(`refusals.${code}`), code);
  for (const type of NOTIFICATION_TYPES)
    assert.ok(keys.has(`alerts.${type}.title`) && keys.has(`alerts.${type}.body`), type);
  const untranslated = [...hindi].filter(
    ([key, text]) => text === english.get(key) && /[a-z]/.test(text.replace(/{{.*?}}/g, '')),
  );
  assert.deepEqual(untranslated, []);
});

test('the app asks for no missing key, and leaves none unused', () => {
  const named = found(/\bt\(\s*'([\w.]+)'/g);
  assert.deepEqual(
    named.filter((key) => !keys.has(key)),
    [],
  );

  const built = found(/\bt\(\s*`([^`]+)`/g).map(
    (template) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );
  assert.deepEqual(
    built.filter((pattern) => ![...keys].some((key) => pattern.test(key))),
    [],
  );
  const isUsed = (key) => source.includes(`'${key}'`) || built.some((pattern) => pattern.test(key));
  assert.deepEqual(
    [...keys].filter((key) => !isUsed(key)),
    [],
  );
});
