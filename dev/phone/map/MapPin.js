import { Pressable, StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { colors } from '../../../src/styles/theme.js';

const SHAPE = 'M14 35C11 30 2 22.5 2 14a12 12 0 0 1 24 0c0 8.5-9 16-12 21Z';

/** A pin whose tip stands on `spot`. */
export function MapPin({ spot, label, selected, onPress }) {
  const [width, height] = selected ? [38, 49] : [28, 36];
  const frame = [
    styles.pin,
    { left: spot.left - width / 2, top: spot.top - height },
    selected && styles.raised,
  ];
  const picture = (
    <Svg width={width} height={height} viewBox="0 0 28 36" aria-hidden>
      <Path
        d={SHAPE}
        fill={selected ? colors.money : colors.navy}
        stroke={colors.card}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Circle cx={14} cy={14} r={4.5} fill={colors.card} />
    </Svg>
  );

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
