import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LivePartyBanner } from '../components/party/LivePartyBanner';
import { ActivityScreen } from '../screens/tabs/ActivityScreen';
import { DiscoverScreen } from '../screens/tabs/DiscoverScreen';
import { LeaguesScreen } from '../screens/tabs/LeaguesScreen';
import { ProfileScreen } from '../screens/tabs/ProfileScreen';
import { SearchScreen } from '../screens/tabs/SearchScreen';
import { navigatorDefaults } from './navigatorDefaults';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  ...navigatorDefaults,
  tabBar: (props) => (
    <>
      <LivePartyBanner />
      <TabBar {...props} />
    </>
  ),
  screens: {
    Discover: { screen: DiscoverScreen, linking: '' },
    Search: { screen: SearchScreen, linking: 'search' },
    Leagues: { screen: LeaguesScreen, linking: 'leagues/:section?' },
    Activity: { screen: ActivityScreen, linking: 'activity' },
    Profile: { screen: ProfileScreen, linking: 'profile' },
  },
});
