import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  birthDateProblem,
  changesIdentity,
  isDeleteWord,
  keepLast4,
  nameProblem,
  readIdLast4,
  tidyName,
} from '../../rules/identity.js';

test('a name may be one word, in any script', () => {
  for (const name of ['Sunita', 'सुनीता देवी', 'ಲಕ್ಷ್ಮಿ', 'فاطمہ', "M. D'Souza", 'क'.repeat(80)]) {
    assert.equal(nameProblem(name), null, name);
  }
  for (const name of ['', '  ', '12345', '\u200b', '🙂'])
    assert.equal(nameProblem(name), 'name_missing', name);
  assert.equal(nameProblem('क'.repeat(81)), 'name_too_long');
});

test('a pasted name loses its invisible marks, but not the joiners that shape it', () => {
  assert.equal(tidyName('\u202a Sunita\u00a0\t\u200b Devi\u202e\r\n'), 'Sunita Devi');
  assert.equal(tidyName('लक्\u200dष्मी'), 'लक्\u200dष्मी');
});

test('only a real change of name or birth date asks a verified worker for KYC again', () => {
  const worker = { kycStatus: 'verified', name: 'Sunita Devi', dob: '1988-03-14' };
  assert.equal(changesIdentity(worker, { name: '\u200eSunita  Devi ', dob: '1988-03-14' }), false);
  assert.equal(changesIdentity(worker, { name: 'Sunita Rao', dob: '1988-03-14' }), true);
  assert.equal(changesIdentity(worker, { name: 'Sunita Devi', dob: '1988-03-15' }), true);
  assert.equal(
    changesIdentity({ ...worker, kycStatus: 'rejected' }, { name: 'Rao', dob: '1990-01-01' }),
    false,
  );
});

test('a worker turns 18 at Indian midnight', () => {
  assert.equal(birthDateProblem('2009-01-07', '2027-01-06T18:29:59Z'), 'under_age');
  assert.equal(birthDateProblem('2009-01-07', '2027-01-06T18:30:00Z'), null);
  assert.equal(birthDateProblem('2008-02-29', '2026-02-28T12:00:00+05:30'), 'under_age');
  assert.equal(birthDateProblem('2008-02-29', '2026-03-01T00:00:00+05:30'), null);
});

test('a birth date that never was is refused', () => {
  for (const dob of ['1990-02-30', '1990-13-01', '14/03/1988', '1988-3-4', '0088-03-14', '2030-01-01', '']) {
    assert.equal(birthDateProblem(dob, '2027-01-07T09:00:00+05:30'), 'dob_invalid', dob);
  }
});

test('of an ID number, only the last four characters are taken', () => {
  assert.deepEqual(readIdLast4('aadhaar', ' ४८२१'), { idLast4: '4821' });
  assert.deepEqual(readIdLast4('pan', '234f'), { idLast4: '234F' });
  assert.deepEqual(readIdLast4('aadhaar', '2345 6789 4821'), { problem: 'aadhaar_last4_invalid' });
  assert.deepEqual(readIdLast4('pan', '1234'), { problem: 'pan_last4_invalid' });
  assert.equal(keepLast4('2345-6789-4821\n'), '4821');
  assert.equal(keepLast4('abcde1234f '), '234F');
});

test('the word that deletes is taken in any case and either Hindi spelling', () => {
  for (const word of ['DELETE', 'delete ', 'Delete', 'हटाएँ', 'हटाएं', 'हटायें'])
    assert.ok(isDeleteWord(word), word);
  for (const word of ['', 'delet', 'do not delete', 'हटा']) assert.ok(!isDeleteWord(word), word);
});
