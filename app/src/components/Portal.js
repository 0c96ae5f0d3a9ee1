import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';

import { OverlayStoreContext } from '../hooks/contexts';

/** Renders `children` in the OverlayHost, above the tab bar, with the caller's navigation. */
export default function Portal({ children }) {
  const id = useId();
  const { setPortal, removePortal } = useContext(OverlayStoreContext).getState();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    setPortal(
      id,
      <NavigationContext key={id} value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>,
    );
  }, [id, setPortal, navigation, route, children]);

  useLayoutEffect(() => () => removePortal(id), [id, removePortal]);

  return null;
}
