import { View } from 'react-native';

import { Spacing } from '../constants/theme';

/** Lays children out vertically. `gap` is a key of Spacing. */
export default function Column({ gap, align, flex, style, ...props }) {
  const layout = { alignItems: align, gap: Spacing[gap], flex: flex ? 1 : undefined };
  return <View style={[layout, style]} {...props} />;
}
