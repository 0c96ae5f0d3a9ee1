import { useColorScheme } from 'react-native';

import { DarkColors, LightColors } from '../constants/theme';

export default function useColors() {
  return useColorScheme() === 'dark' ? DarkColors : LightColors;
}
