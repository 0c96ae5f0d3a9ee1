import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import useSession from '../hooks/useSession';
import ActivityScreen from '../screens/ActivityScreen';
import CatalogueScreen from '../screens/CatalogueScreen';
import CustomersScreen from '../screens/CustomersScreen';
import IncidentsScreen from '../screens/IncidentsScreen';
import MoreScreen from '../screens/MoreScreen';
import ReportsScreen from '../screens/ReportsScreen';
import RouteDayScreen from '../screens/RouteDayScreen';
import ScoreboardScreen from '../screens/ScoreboardScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = {
  Route: { component: RouteDayScreen, icon: 'navigate' },
  Customers: { component: CustomersScreen, icon: 'people' },
  Catalogue: { component: CatalogueScreen, icon: 'grid' },
  Reports: { component: ReportsScreen, icon: 'stats-chart' },
  Scoreboard: { component: ScoreboardScreen, icon: 'stats-chart' },
  Activity: { component: ActivityScreen, icon: 'pulse' },
  Incidents: { component: IncidentsScreen, icon: 'warning' },
  More: { component: MoreScreen, icon: 'ellipsis-horizontal-circle' },
};
const SELLER_TABS = ['Route', 'Customers', 'Catalogue', 'Reports', 'More'];
const MANAGER_TABS = ['Scoreboard', 'Activity', 'Incidents', 'Customers', 'More'];

export default function MainTabs() {
  const { isManager } = useSession();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {(isManager ? MANAGER_TABS : SELLER_TABS).map((title) => (
        <Tab.Screen
          key={title}
          name={`${title}Tab`}
          component={TABS[title].component}
          options={{ title, icon: TABS[title].icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
