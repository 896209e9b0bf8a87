import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { useSignOut } from '../../hooks/useSignIn.js';

export function SignOut({ onClose }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      text={t('settings.signOutText')}
      action={signOut}
      confirm={{ label: t('settings.signOut'), onPress: signOut.run }}
      onClose={onClose}
    />
  );
}
