import { BackHandler } from 'react-native';

/** Android's Back goes to whoever took it last. Gives the function that hands it back. */
export function takeBackButton(onBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
