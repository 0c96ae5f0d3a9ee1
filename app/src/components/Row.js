import { View } from 'react-native';

import { Spacing } from '../constants/theme';

/** Lays children out horizontally. `gap` is a key of Spacing, or "none". */
export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  flex,
  style,
  ...props
}) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: Spacing[gap],
    flex: flex ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}
