import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/theme.js';

/** Only the picture of a switch: the row or pill around it takes the tap and carries the role. */
export function Toggle({ on, busy = false }) {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.knob}>
        {busy && <ActivityIndicator size="small" color={colors.money} aria-hidden />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: colors.textMuted },
  on: { alignItems: 'flex-end', backgroundColor: colors.money },
  knob: {
    width: 26,
    height: 26,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
