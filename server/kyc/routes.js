import { z } from 'zod';
import { ID_TYPES, SIGN_IN_CODE } from '../../rules/identity.js';
import { PAYOUT_METHODS } from '../../rules/payoutAccount.js';
import { file } from '../core/forms.js';
import { digits, jsonText } from '../core/schemas.js';
import { workerChanges } from '../workers/routes.js';
import { submitKyc } from './kyc.js';
import { changePayoutAccount } from './payoutAccount.js';

const typed = z.string().max(200);
const account = {
  payoutMethod: z.enum(PAYOUT_METHODS),
  upiId: typed.optional(),
  accountNumber: typed.optional(),
  ifsc: typed.optional(),
};

const offset = z.number().min(0).lt(1);
const extent = z.number().min(0.01).max(1);
const cover = z.array(z.object({ x: offset, y: offset, width: extent, height: extent })).max(8);

const kycForm = z.object({
  idType: z.enum(ID_TYPES),
  idLast4: typed,
  cover: jsonText(cover)
    .optional()
    .describe('JSON [{x, y, width, height}], as fractions of the upright card'),
  ...account,
  payoutMethod: account.payoutMethod.optional(),
  front: file,
  selfie: file,
});

export function kycRoutes(route, ctx) {
  const change = workerChanges(route, ctx);
  change('POST /kyc', { summary: 'Submits KYC for review', form: kycForm }, submitKyc);
  change(
    'PUT /me/payout-account',
    {
      summary: 'Changes where payouts go, with a fresh sign-in code',
      body: z.object({ ...account, code: digits(SIGN_IN_CODE.digits) }),
    },
    changePayoutAccount,
  );
}
