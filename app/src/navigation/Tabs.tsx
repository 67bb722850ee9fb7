import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LogScreen } from '../screens/log/LogScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { PicksScreen } from '../screens/picks/PicksScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import { Dock } from './Dock';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <Dock {...props} />}>
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Picks" component={PicksScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
    </Tab.Navigator>
  );
}
