import { RefreshControl } from 'react-native';

import useColors from './useColors';
import useGuardedAction from './useGuardedAction';
import useSession from './useSession';

/** Returns the pull-to-refresh control, which runs "Changes only", or undefined when disabled. */
export default function useRefreshControl(isEnabled) {
  const { syncStore } = useSession();
  const { primary, surface } = useColors();
  const [refresh, isRefreshing] = useGuardedAction(() =>
    syncStore.getState().runSync({ mode: 'diff' }),
  );
  if (!isEnabled) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
