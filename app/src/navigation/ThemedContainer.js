import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import OverlayHost from '../components/OverlayHost';
import useColors from '../hooks/useColors';

/** The navigation container with the app's colours and the overlay host. */
export default function ThemedContainer({ children, ...props }) {
  const { page, surface, primary, text, border } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page, card: surface, primary, text, border },
    }),
    [page, surface, primary, text, border],
  );

  return (
    <NavigationContainer theme={theme} {...props}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
