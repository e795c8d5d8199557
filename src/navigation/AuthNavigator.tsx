import PasswordResetScreen from '../screens/Auth/PasswordResetScreen';
import RulesAcceptanceScreen from '../screens/Auth/RulesAcceptanceScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import SignUpScreen from '../screens/Auth/SignUpScreen';
import WelcomeScreen from '../screens/Auth/WelcomeScreen';
import {defineScreen, Stack} from './Stack';
import {useStackOptions} from './useStackOptions';

const guestScreens = [
  defineScreen('Welcome', () => WelcomeScreen),
  defineScreen('SignUp', () => SignUpScreen),
  defineScreen('SignIn', () => SignInScreen),
  defineScreen('PasswordReset', () => PasswordResetScreen),
];
const rulesScreen = defineScreen(
  'RulesAcceptance',
  () => RulesAcceptanceScreen,
);

type Props = {isSignedIn: boolean};

const AuthNavigator = ({isSignedIn}: Props) => {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {isSignedIn ? rulesScreen : guestScreens}
    </Stack.Navigator>
  );
};

export default AuthNavigator;
