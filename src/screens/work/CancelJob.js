import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../rules/indianTime.js';
import { cancelOutcome, RELIABILITY } from '../../../rules/reliability.js';
import { RowsCard } from '../../components/common/Card.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { Notice } from '../../components/common/Notice.js';
import { ChoiceRow } from '../../components/common/rows.js';
import { useCloseAsJobMoves } from '../../components/work/useCloseAsJobMoves.js';
import { useJobStep } from '../../hooks/useJobs.js';
import { useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';

const REASON_ICONS = {
  customer_absent: 'home-outline',
  unwell: 'medkit-outline',
  emergency: 'people-outline',
  transport: 'bus-outline',
  other: 'ellipsis-horizontal',
};

export function CancelJob({ route }) {
  const { t } = useTranslation();
  const { job } = route.params;
  const { reliability } = useMe();
  const [reason, setReason] = useState(route.params.reason);
  const outcome = cancelOutcome(job, reason, useNow(SECOND_MS));
  const cancel = useJobStep(job.id, 'cancel');
  useCloseAsJobMoves(job);
  const reasons = Object.keys(REASON_ICONS).filter(
    (name) => name !== 'customer_absent' || job.status === 'arrived',
  );
  const cost = { from: reliability, to: Math.max(0, reliability - RELIABILITY.pointsPerMark) };

  return (
    <ConfirmSheet
      title={t('cancel.title')}
      action={cancel}
      confirm={{
        label: t('cancel.confirm'),
        look: 'danger',
        disabled: !reason,
        onPress: () => cancel.run({ reason }),
      }}
    >
      <Notice tone={outcome === 'late' ? 'notice' : 'money'} text={t(`cancel.cost.${outcome}`, cost)} />
      <RowsCard>
        {reasons.map((name) => (
          <ChoiceRow
            key={name}
            icon={REASON_ICONS[name]}
            title={t(`cancel.reason.${name}`)}
            selected={name === reason}
            onPress={() => setReason(name)}
          />
        ))}
      </RowsCard>
    </ConfirmSheet>
  );
}
