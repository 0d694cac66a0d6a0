import { PaywallScreen } from '../../screens/pro/PaywallScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const proRoutes = {
  Paywall: { screen: PaywallScreen, linking: 'pro' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
};
