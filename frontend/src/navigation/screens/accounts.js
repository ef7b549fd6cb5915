import { ChooseRoleScreen } from '../../screens/account/ChooseRoleScreen';
import { EditProfileScreen } from '../../screens/account/profile/EditProfileScreen';
import { ProfileSetupScreen } from '../../screens/account/profile/ProfileSetupScreen';
import { SettingsScreen } from '../../screens/account/settings/SettingsScreen';
import { PromoteScreen } from '../../screens/provider/promote/PromoteScreen';
import { SignInCodeScreen } from '../../screens/public/SignInCodeScreen';
import { SignInScreen } from '../../screens/public/SignInScreen';
import { WelcomeScreen } from '../../screens/public/welcome/WelcomeScreen';

const ROLES = ['learner', 'provider', 'admin'];

// The first screen of an audience without tabs is the one that it starts on.
export const accountScreens = [
  { name: 'Welcome', component: WelcomeScreen, audiences: ['guest'], path: '' },
  { name: 'SignIn', component: SignInScreen, audiences: ['guest'], path: 'sign-in' },
  { name: 'SignInCode', component: SignInCodeScreen, audiences: ['guest'] },
  { name: 'ChooseRole', component: ChooseRoleScreen, audiences: ['onboarding'], path: '' },
  { name: 'ProfileSetup', component: ProfileSetupScreen, audiences: ['onboarding'] },
  { name: 'Settings', component: SettingsScreen, audiences: ROLES, path: 'settings' },
  { name: 'EditProfile', component: EditProfileScreen, audiences: ROLES, path: 'edit-profile' },
  { name: 'Promote', component: PromoteScreen, audiences: ['provider'], path: 'promote' },
];
