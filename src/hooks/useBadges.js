import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../context/runtime.js';
import { certificateDocument } from '../documents/certificate.js';
import { useAction } from './useAction.js';
import { useDraft } from './useDraft.js';
import { useMe } from './useMe.js';
import { usePages, useRecord } from './useServerData.js';

const NONE = [];

export const useBadges = () => useRecord((queries) => queries.badges());

export const useBadge = (skillId) => useBadges().data?.find((badge) => badge.skillId === skillId);

export const useReviews = (skillId) => usePages((queries) => queries.reviews(skillId));

/** Opens the celebration of a new badge while this screen is in front. Each badge is celebrated once. */
export function useCelebration() {
  const { api } = useRuntime();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // The phone remembers too, in case the server never hears that it was shown.
  const [shown, setShown] = useDraft('celebrated', NONE);
  const badge = useBadges().data?.find(
    ({ uncelebrated, skillId, level }) => uncelebrated && !shown.includes(`${skillId} ${level}`),
  );

  useEffect(() => {
    if (!badge || !isFocused || !navigation.isFocused()) return;
    setShown([...shown, `${badge.skillId} ${badge.level}`]);
    api.badges.noteCelebrated(badge.skillId).catch(() => {});
    navigation.navigate('BadgeEarned', { badge });
  }, [api, badge, isFocused, navigation, shown, setShown]);
}

export function useCertificateSharing() {
  const { api, device, clock } = useRuntime();
  const me = useMe();
  async function share(badge) {
    const link = await api.badges.shareCertificate(badge.skillId);
    await device.documents.sharePdf(certificateDocument({ badge, link }, me, clock.now()));
  }
  return useAction(share, { refreshes: ['badges'] });
}

export const useCertificateWithdrawal = () =>
  useAction(useRuntime().api.badges.unshareCertificate, { refreshes: ['badges'] });
