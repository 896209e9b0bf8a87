import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe.js';
import { Notice } from '../common/Notice.js';

export const KYC_LOOKS = {
  none: { tone: 'notice', icon: 'id-card' },
  pending: { tone: 'link', icon: 'hourglass' },
  verified: { tone: 'money', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
};

/** Where KYC stands, until it is verified. */
export function KycNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kycStatus } = useMe();
  if (kycStatus === 'verified') return null;
  const action = { label: t(`kyc.status.${kycStatus}.action`), onPress: () => navigation.navigate('Kyc') };
  return <Notice {...KYC_LOOKS[kycStatus]} text={t(`kyc.status.${kycStatus}.notice`)} action={action} />;
}
