import Ionicons from '@expo/vector-icons/Ionicons';

/** An icon in the colour of the text around it. */
export function Glyph({ name, size = 20 }) {
  return <Ionicons name={name} size={size} color="inherit" aria-hidden />;
}
