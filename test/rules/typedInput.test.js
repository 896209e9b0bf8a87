import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { maskAccount, readPayoutAccount } from '../../rules/payoutAccount.js';
import { formatRupees } from '../../rules/rupees.js';
import { compactDigits, readCode, readPhone, readRupees, textLength } from '../../rules/typedInput.js';

test('a mobile number is read however it is typed or pasted', () => {
  const spellings = [
    '9876543210',
    ' 98765 43210\n',
    '98765-43210',
    '98765–43210',
    '987.654.3210',
    '+91 98765 43210',
    '(+91) 98765\u00a043210',
    '+91 (0) 98765 43210',
    '91 9876543210',
    '09876543210',
    '0091-9876543210',
    '९८७६५ ४३२१०',
    '+९१ ९८७६५43210',
    '\u202a+91 98765 43210\u202c',
    '\ufeff98765\u200b43210',
    '＋９１９８７６５４３２１０',
  ];
  for (const typed of spellings) assert.deepEqual(readPhone(typed), { phone: '+919876543210' }, typed);
});

test('9160912345 is a whole number, not 91 and eight digits', () => {
  for (const typed of ['9160912345', '919160912345', '09160912345']) {
    assert.deepEqual(readPhone(typed), { phone: '+919160912345' }, typed);
  }
});

test('a wrong number is refused with its cause, never trimmed', () => {
  const causes = {
    phone_wrong_length: ['', '987654321', '98765432101', '+9160912345', '9876543210 9876543211'],
    phone_not_mobile: ['5876543210', '+91 11 2345 6789'],
    phone_not_indian: ['+1 415 555 0123', '+977 9812345678'],
    phone_not_digits: ['98765 4321O', '98765+43210', '9.87654E+09'],
  };
  for (const [problem, spellings] of Object.entries(causes)) {
    for (const typed of spellings) assert.deepEqual(readPhone(typed), { problem }, typed);
  }
});

test('any mobile number survives any prefix and separators', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '\u200e', '\u00a0'), { minLength: 10, maxLength: 10 });
  const prefix = fc.constantFrom('', '0', '91', '+91');
  fc.assert(
    fc.property(fc.integer({ min: 6e9, max: 1e10 - 1 }), prefix, gaps, (number, lead, between) => {
      const typed = lead + [...String(number)].map((digit, index) => between[index] + digit).join('');
      assert.deepEqual(readPhone(typed), { phone: `+91${number}` });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the digits of every Indian keyboard are read', () => {
  for (const numberingSystem of ['deva', 'beng', 'guru', 'gujr', 'orya', 'tamldec', 'telu', 'knda', 'mlym']) {
    const typed = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });
    assert.doesNotMatch(typed, /\d/);
    assert.equal(compactDigits(typed), '9876543210', numberingSystem);
  }
});

test('a code is read while it is typed, or picked out of a pasted message, and never cut short', () => {
  assert.equal(readCode('०४ 8', 6), '048');
  assert.equal(readCode('048 213 is your Kaampaas code. It works for 5 minutes.', 6), '048213');
  assert.equal(readCode('Welcome! The start code is 0042.', 4), '0042');
  for (const typed of ['0482137', '048213 or 111111']) assert.equal(readCode(typed, 6), null, typed);
});

test('rupees are read however they are written', () => {
  const spellings = [
    '1200',
    '₹1,200',
    '₹ 1 200',
    'Rs. 1200/-',
    'RS1200',
    '₨1200',
    'INR 1,200.00',
    '1200.',
    '1200 rupees',
    '1200 rs/-',
    '₹1,200/hr',
    '१२००',
    'रु. १,२००',
    'रू 1200',
    '1200 रुपये',
    '1200 रुपए',
    '₹1200/घंटा',
  ];
  for (const typed of spellings) assert.equal(readRupees(typed), 1200, typed);
});

test('what is not plainly whole rupees is not guessed at', () => {
  for (const typed of [
    '',
    '₹',
    '200.50',
    '1.200',
    '1.000',
    '12,00',
    '1,2',
    '-200',
    '200-250',
    '2e2',
    '$200',
    '2k',
  ]) {
    assert.equal(readRupees(typed), null, typed);
  }
});

test('an amount that we show reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), (rupees) => readRupees(formatRupees(rupees)) === rupees),
    { seed: 2 },
  );
});

test('text is measured in code points', () => {
  assert.equal(textLength('🙏🙏'), 2);
  assert.equal(textLength('सफ़ाई'.normalize('NFD')), 5);
});

test('a UPI ID is read in any case, and shown masked', () => {
  const read = (upiId) => readPayoutAccount({ payoutMethod: 'upi', upiId });
  const { account } = read(' Sunita.Devi९ @OKBank\u200e');
  assert.deepEqual(account, { method: 'upi', upiId: 'sunita.devi9@okbank' });
  assert.equal(maskAccount(account), 'su•••@okbank');
  assert.equal(maskAccount(read('ab@ybl').account), 'a•••@ybl');
  for (const typed of [undefined, 'sunita', 'sunita@gmail.com', '@okbank', 'a@b@okbank']) {
    assert.deepEqual(read(typed), { problem: 'upi_invalid', field: 'upiId' }, typed);
  }
});

test('an account number keeps its leading zeros, and an IFSC forgives the letter O', () => {
  const read = (accountNumber, ifsc) => readPayoutAccount({ payoutMethod: 'bank', accountNumber, ifsc });
  const { account } = read('0012 3456-७८९०', 'sbinO 001234');
  assert.deepEqual(account, { method: 'bank', accountNumber: '001234567890', ifsc: 'SBIN0001234' });
  assert.equal(maskAccount(account), '••••7890');
  for (const typed of ['12345678', '1'.repeat(19), '1.23457E+11', 'XXXXXX7890']) {
    assert.equal(read(typed, 'SBIN0001234').problem, 'account_number_invalid', typed);
  }
  for (const typed of ['SBIN001234', 'SBIN1001234', undefined]) {
    assert.equal(read('001234567890', typed).problem, 'ifsc_invalid', typed);
  }
});
