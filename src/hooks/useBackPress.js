import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../context/runtime.js';

/** While `onBack` is given, the phone's own Back calls it, and does not leave the screen. */
export function useBackPress(onBack) {
  const { takeBackButton } = useDevice();
  const isWanted = useIsFocused() && Boolean(onBack);
  const goBack = useEffectEvent(() => onBack());
  useEffect(() => (isWanted ? takeBackButton(() => goBack()) : undefined), [isWanted, takeBackButton]);
}
