import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { SignInCodeScreen } from '../../screens/public/SignInCodeScreen';
import { SignInScreen } from '../../screens/public/SignInScreen';
import { WelcomeScreen } from '../../screens/public/welcome/WelcomeScreen';

// The first screen of an audience without tabs is the one that it starts on.
export const accountScreens = [
  { name: 'Welcome', component: WelcomeScreen, audiences: ['guest'], path: '' },
  { name: 'SignIn', component: SignInScreen, audiences: ['guest'], path: 'sign-in' },
  { name: 'SignInCode', component: SignInCodeScreen, audiences: ['guest'] },
  {
    name: 'Settings',
    component: SettingsScreen,
    audiences: ['onboarding', 'learner', 'provider', 'admin'],
    path: 'settings',
  },
];
