import PasswordResetScreen from '../screens/Auth/PasswordResetScreen';
import RulesAcceptanceScreen from '../screens/Auth/RulesAcceptanceScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import SignUpScreen from '../screens/Auth/SignUpScreen';
import WelcomeScreen from '../screens/Auth/WelcomeScreen';
import {defineScreen, Stack, STACK_OPTIONS} from './Stack';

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

const AuthNavigator = ({isSignedIn}: Props) => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    {isSignedIn ? rulesScreen : guestScreens}
  </Stack.Navigator>
);

export default AuthNavigator;
