import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLATFORM_FEE_PAISE } from '../../../rules/pay.js';
import { formatPaise } from '../../../rules/rupees.js';
import { Button, LinkButton } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { BackOrConfirm } from '../../components/common/ConfirmSheet.js';
import { Hairline } from '../../components/common/layout.js';
import { Placeholder } from '../../components/common/Placeholder.js';
import { FactRow } from '../../components/common/rows.js';
import { Sheet } from '../../components/common/Sheet.js';
import { Txt } from '../../components/common/Txt.js';
import { PAYOUT_LOOKS } from '../../components/money/moneyLooks.js';
import { useMe } from '../../hooks/useMe.js';
import { usePayout, usePayouts, useTotals } from '../../hooks/useMoney.js';
import { colors } from '../../styles/theme.js';
import { accountText } from '../../utils/figures.js';

function Outcome({ payout: { status, amount, reason, payoutRef }, account }) {
  const { t } = useTranslation();
  return (
    <>
      <Placeholder
        {...PAYOUT_LOOKS[status]}
        title={t(`payout.status.${status}.title`)}
        text={t(`payout.status.${status}.text`, { amount, reason, account })}
      />
      {payoutRef && (
        <Card>
          <FactRow label={t('money.reference')} value={payoutRef} />
        </Card>
      )}
    </>
  );
}

export function InstantPayout({ navigation }) {
  const { t } = useTranslation();
  const account = accountText(useMe().payoutAccount);
  const { balance } = useTotals().data;
  // The balance empties the moment it is sent, and the sheet should go on showing what was.
  const [sentAmount, setSentAmount] = useState(null);
  const request = usePayout();
  const payout =
    usePayouts().rows.find(({ id, status }) => id === request.result?.id && status !== 'processing') ??
    request.result;

  if (payout) {
    return (
      <Sheet
        label={t('payout.title')}
        view="outcome"
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <Outcome payout={payout} account={account} />
      </Sheet>
    );
  }

  const amount = balance || sentAmount;
  function send() {
    setSentAmount(amount);
    request.run();
  }

  return (
    <Sheet
      title={t('payout.title')}
      footer={
        <BackOrConfirm action={request} icon="flash" label={t('payout.send', { amount })} onPress={send} />
      }
    >
      <Card>
        <Txt size="display" bold center>
          {formatPaise(amount)}
        </Txt>
        <Hairline />
        <FactRow label={t('payout.to')} value={account} />
        <FactRow label={t('payout.fee')} value={formatPaise(PLATFORM_FEE_PAISE)} color={colors.money} />
      </Card>
      <LinkButton label={t('payoutAccount.change')} onPress={() => navigation.replace('PayoutAccount')} />
    </Sheet>
  );
}
