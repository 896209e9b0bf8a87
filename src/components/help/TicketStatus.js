import { useTranslation } from 'react-i18next';
import { Row } from '../common/layout.js';
import { Pill } from '../common/Pill.js';

export const CATEGORY_ICONS = {
  payment: 'wallet-outline',
  job: 'briefcase-outline',
  safety: 'shield-outline',
  kyc: 'id-card-outline',
  reliability: 'speedometer-outline',
  other: 'chatbubble-outline',
};

const STATUS_TONES = { open: 'notice', answered: 'money', closed: 'quiet' };

export function TicketStatus({ ticket: { status, urgent } }) {
  const { t } = useTranslation();
  return (
    <Row gap={6}>
      {urgent && <Pill tone="danger" icon="flash" label={t('help.urgent')} />}
      <Pill tone={STATUS_TONES[status]} label={t(`help.status.${status}`)} />
    </Row>
  );
}
