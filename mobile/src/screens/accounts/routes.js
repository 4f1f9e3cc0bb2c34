import ForgotScreen from './ForgotScreen.js';
import JoinScreen from './JoinScreen.js';
import ResetScreen from './ResetScreen.js';
import SignUpScreen from './SignUpScreen.js';
import WelcomeScreen from './WelcomeScreen.js';

/** The screens for someone who is signed out. */
export const entryRoutes = [
  { name: 'SignIn', path: '', component: WelcomeScreen },
  { name: 'SignUp', path: 'sign-up', component: SignUpScreen },
  { name: 'Join', path: 'join', component: JoinScreen },
  { name: 'Forgot', path: 'forgot', component: ForgotScreen },
  { name: 'Reset', path: 'reset/:email', component: ResetScreen },
];
