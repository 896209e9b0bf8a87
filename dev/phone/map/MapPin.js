import { Image, Pressable, StyleSheet, View } from 'react-native';
import { pinLook } from '../../../src/services/map/pinLooks.js';

/** A pin whose tip stands on `spot`. */
export function MapPin({ spot, label, selected, onPress }) {
  const { image, width, height } = pinLook(selected);
  const frame = [
    styles.pin,
    { left: spot.left - width / 2, top: spot.top - height },
    selected && styles.raised,
  ];
  const picture = <Image source={image} style={{ width, height }} />;

  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={Boolean(selected)}
      onPress={onPress}
      style={frame}
    >
      {picture}
    </Pressable>
  ) : (
    <View role={label ? 'img' : undefined} aria-label={label} style={[frame, styles.untouchable]}>
      {picture}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
  raised: { zIndex: 1 },
  untouchable: { pointerEvents: 'none' },
});
