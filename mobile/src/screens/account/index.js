import { ChangePasswordScreen } from './ChangePasswordScreen.js';
import { FirstSignatureScreen } from './FirstSignatureScreen.js';
import { ForgotPasswordScreen } from './ForgotPasswordScreen.js';
import { ProfileScreen } from './ProfileScreen.js';
import { SetPasswordScreen } from './SetPasswordScreen.js';
import { SignatureScreen } from './SignatureScreen.js';
import { SignInScreen } from './SignInScreen.js';

export { EmailField, NewPasswordField } from './accountFields.js';
export { Assignments } from './Assignments.js';
export { describeRole } from './describeRole.js';
export { OfflineNotice } from './OfflineNotice.js';
export { SignatureImage } from './SignatureImage.js';
export { SignatureSheet } from './SignatureSheet.js';
export { UserCard } from './UserCard.js';
const gates = ['signedOut'];

export const accountScreens = [
  { name: 'SignIn', component: SignInScreen, title: 'Sign in', path: 'sign-in', gates },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, title: 'Forgot password', path: 'forgot-password', gates },
  { name: 'SetPassword', component: SetPasswordScreen, title: 'Choose password', path: 'set-password', gates },
  {
    name: 'FirstSignature',
    component: FirstSignatureScreen,
    title: 'Signature',
    path: 'first-signature',
    gates: ['signature'],
  },
  { name: 'Profile', component: ProfileScreen, title: 'Profile', path: 'profile' },
  { name: 'Signature', component: SignatureScreen, title: 'Signature', path: 'profile/signature' },
  { name: 'ChangePassword', component: ChangePasswordScreen, title: 'Change password', path: 'profile/password' },
];
