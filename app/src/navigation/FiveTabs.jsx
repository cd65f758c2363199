import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BubbleTabs from '../components/layout/BubbleTabs';
import { useEntryStage } from '../hooks/useEntryStage';
import AccountMenu from '../screens/Account/AccountMenu';
import DriveMap from '../screens/Drive/DriveMap';
import GarageList from '../screens/Garage/GarageList';
import Dashboard from '../screens/Home/Dashboard';
import TripPlanner from '../screens/Plan/TripPlanner';

const { Navigator, Screen } = createBottomTabNavigator();

const TABS = [
  { name: 'Home', icon: 'home-variant', component: Dashboard },
  { name: 'Plan', icon: 'routes', component: TripPlanner },
  { name: 'Map', icon: 'navigation-variant', component: DriveMap },
  { name: 'Garage', icon: 'garage-variant', component: GarageList },
  { name: 'Account', icon: 'account', component: AccountMenu },
];

export const TAB_PATHS = Object.fromEntries(
  TABS.map(({ name }) => [name, name.toLowerCase()]),
);

const drawTabBar = props => <BubbleTabs {...props} />;

export default function FiveTabs() {
  const { firstTab } = useEntryStage();
  return (
    <Navigator
      initialRouteName={firstTab}
      tabBar={drawTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={{ icon }}
        />
      ))}
    </Navigator>
  );
}
