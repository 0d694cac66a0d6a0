import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screens above the tabs and selects `tab`. */
export function useOpenTab(): (tab: 'Discover' | 'Search') => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true });
}
