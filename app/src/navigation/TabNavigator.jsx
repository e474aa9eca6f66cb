import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen.jsx';
import { HomeScreen } from '../screens/Home/HomeScreen.jsx';
import { MyEventsScreen } from '../screens/MyEvents/MyEventsScreen.jsx';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.jsx';
import { StatisticsScreen } from '../screens/Statistics/StatisticsScreen.jsx';
import { TabBar } from './TabBar.jsx';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="MyEvents" component={MyEventsScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
