import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { navigatorDefaults } from './navigatorDefaults';

const AuthStack = createNativeStackNavigator({
  ...navigatorDefaults,
  screens: { SignIn: SignInScreen, VerifyCode: VerifyCodeScreen },
});

export type AuthParamList = StaticParamList<typeof AuthStack>;

export const AuthNavigation = createStaticNavigation(AuthStack);
