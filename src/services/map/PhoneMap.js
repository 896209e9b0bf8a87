import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DirectionPanel } from './DirectionPanel.js';
import { StreetMap } from './StreetMap.js';

export function PhoneMap(props) {
  // Mounting Google's map with no key crashes the app. Apple's needs none.
  const canShowMap = Platform.OS !== 'android' || Constants.expoConfig.extra.hasMapsKey;
  return canShowMap ? <StreetMap {...props} /> : <DirectionPanel {...props} />;
}
