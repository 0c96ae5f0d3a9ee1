import { View } from 'react-native';

import useColors from '../hooks/useColors';

export default function Divider({ style }) {
  const colors = useColors();
  return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
}
