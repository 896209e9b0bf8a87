import { useTranslation } from 'react-i18next';
import { isActive } from '../../../rules/jobSteps.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { Notice } from '../../components/common/Notice.js';
import { useMyJobs } from '../../hooks/useJobs.js';
import { useSignOut } from '../../hooks/useSignIn.js';

export function SignOut({ onClose }) {
  const { t } = useTranslation();
  const isOnAJob = useMyJobs('active').rows.some(isActive);
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      text={t('settings.signOutText')}
      action={signOut}
      confirm={{ label: t('settings.signOut'), onPress: signOut.run }}
      onClose={onClose}
    >
      {isOnAJob && <Notice icon="warning" text={t('settings.signOutMidJob')} />}
    </ConfirmSheet>
  );
}
