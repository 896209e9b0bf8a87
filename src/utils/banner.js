import Toast from 'react-native-toast-message';

const SHOWN_MS = 5000;

/** Drops a banner in over any screen. `action` is `{ label, onPress }`; `onPress` makes all of it tappable. */
export const showBanner = (banner) => Toast.show({ type: 'banner', props: banner, visibilityTime: SHOWN_MS });

export const hideBanner = () => Toast.hide();
