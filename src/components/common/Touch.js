import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims while pressed, and `onPress` gets no event. */
export function Touch({ role = 'button', label, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
