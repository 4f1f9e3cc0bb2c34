import JoinScreen from './JoinScreen.js';
import SignUpScreen from './SignUpScreen.js';
import WelcomeScreen from './WelcomeScreen.js';

/** The screens for someone who is signed out. */
export const entryRoutes = [
  { name: 'SignIn', path: '', component: WelcomeScreen },
  { name: 'SignUp', path: 'sign-up', component: SignUpScreen },
  { name: 'Join', path: 'join', component: JoinScreen },
];
