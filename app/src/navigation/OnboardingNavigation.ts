import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CreateProfileScreen } from '../screens/auth/CreateProfileScreen';
import { FavouriteArtistsScreen } from '../screens/auth/FavouriteArtistsScreen';
import { navigatorDefaults } from './navigatorDefaults';

const OnboardingStack = createNativeStackNavigator({
  ...navigatorDefaults,
  screens: { CreateProfile: CreateProfileScreen, FavouriteArtists: FavouriteArtistsScreen },
});

export type OnboardingParamList = StaticParamList<typeof OnboardingStack>;

export const OnboardingNavigation = createStaticNavigation(OnboardingStack);
