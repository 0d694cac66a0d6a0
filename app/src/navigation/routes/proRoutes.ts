import { PaywallScreen } from '../../screens/pro/PaywallScreen';
import { VaultScreen } from '../../screens/pro/VaultScreen';
import { BlockedPeopleScreen } from '../../screens/settings/BlockedPeopleScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const proRoutes = {
  Paywall: { screen: PaywallScreen, linking: 'pro' },
  Vault: { screen: VaultScreen, linking: 'vault' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
  BlockedPeople: { screen: BlockedPeopleScreen, linking: 'settings/blocked' },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'settings/delete-account' },
};
