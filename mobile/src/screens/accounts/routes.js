import ForgotScreen from './ForgotScreen.js';
import JoinScreen from './JoinScreen.js';
import ResetScreen from './ResetScreen.js';
import SignUpScreen from './SignUpScreen.js';
import WelcomeScreen from './WelcomeScreen.js';

/** The screens for someone who is signed out. */
export const entryRoutes = [
  { name: 'SignIn', path: '', getComponent: () => WelcomeScreen },
  { name: 'SignUp', path: 'sign-up', getComponent: () => SignUpScreen },
  { name: 'Join', path: 'join', getComponent: () => JoinScreen },
  { name: 'Forgot', path: 'forgot', getComponent: () => ForgotScreen },
  { name: 'Reset', path: 'reset/:email', getComponent: () => ResetScreen },
];
