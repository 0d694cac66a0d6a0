import { Alert } from 'react-native';
import type { ChooseOption } from './localBilling';

/** Android shows at most three buttons, so there a tap outside the alert also cancels. */
export const chooseInAlert: ChooseOption = (title, options) =>
  new Promise((resolve) => {
    const handleCancel = (): void => resolve(null);
    const buttons = options.map((option) => ({ text: option, onPress: () => resolve(option) }));
    Alert.alert(title, undefined, [...buttons, { text: 'Cancel', style: 'cancel', onPress: handleCancel }], {
      cancelable: true,
      onDismiss: handleCancel,
    });
  });
