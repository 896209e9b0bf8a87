import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../../hooks/usePermissions.js';
import { useLocationSharing } from '../../hooks/useTrip.js';
import { Notice } from '../common/Notice.js';
import { Pill } from '../common/Pill.js';

export const blocksTravel = (status) => ['denied', 'approximate', 'off'].includes(status);

export function SharingPill({ jobId }) {
  const { t } = useTranslation();
  return useLocationSharing(jobId).isSharing ? (
    <Pill tone="money" icon="radio" label={t('trip.sharing')} />
  ) : (
    <Pill tone="quiet" icon="eye-off" label={t('trip.notSharing')} />
  );
}

export function LocationNotice() {
  const { t } = useTranslation();
  const { status, allow } = useLocationPermission();
  if (!blocksTravel(status)) return null;
  return (
    <Notice
      tone="danger"
      icon="location"
      text={t(`trip.location.${status}`)}
      action={{ label: t('common.openSettings'), onPress: allow }}
    />
  );
}
