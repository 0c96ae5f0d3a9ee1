import { createNativeStackNavigator } from '@react-navigation/native-stack';

import PhotoCacheProvider from '../components/catalogue/PhotoCacheProvider';
import CompanyProvider from '../components/CompanyProvider';
import useSession from '../hooks/useSession';
import useSessionStore from '../hooks/useSessionStore';
import SyncScreen from '../screens/SyncScreen';
import { collectionScreens } from './collectionScreens';
import { customerScreens } from './customerScreens';
import MainTabs from './MainTabs';
import { mapScreens } from './mapScreens';
import { orderScreens } from './orderScreens';
import { reportScreens } from './reportScreens';
import ThemedContainer from './ThemedContainer';

const Stack = createNativeStackNavigator();

const FEATURES = [customerScreens, mapScreens, orderScreens, collectionScreens, reportScreens];
const FIRST_SYNC_STATE = { routes: [{ name: 'Tabs' }, { name: 'Sync' }] };

/** Screens that write records are not registered for managers. */
function listScreens(isManager) {
  return FEATURES.flatMap(({ shared, sellerOnly }) =>
    Object.entries(isManager ? shared : { ...shared, ...sellerOnly }),
  );
}

export default function SignedInNavigator({ navigationRef }) {
  const { isManager } = useSession();
  const isFirstSync = useSessionStore((state) => state.isFirstSync);

  return (
    <CompanyProvider>
      <PhotoCacheProvider>
        <ThemedContainer
          ref={navigationRef}
          initialState={isFirstSync ? FIRST_SYNC_STATE : undefined}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            {listScreens(isManager).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </ThemedContainer>
      </PhotoCacheProvider>
    </CompanyProvider>
  );
}
