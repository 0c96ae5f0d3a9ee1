import Ionicons from '@expo/vector-icons/Ionicons';

import useColors from '../hooks/useColors';

/** A decorative Ionicon; the control around it carries the accessibility label. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
