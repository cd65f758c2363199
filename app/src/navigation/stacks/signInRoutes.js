import CreateAccount from '../../screens/SignIn/CreateAccount';
import EmailEntry from '../../screens/SignIn/EmailEntry';
import FinishSignIn from '../../screens/SignIn/FinishSignIn';
import NewPassword from '../../screens/SignIn/NewPassword';
import SignIn from '../../screens/SignIn/SignIn';

export const signInRoutes = [
  { name: 'SignIn', component: SignIn },
  { name: 'CreateAccount', component: CreateAccount, path: 'join' },
  { name: 'EmailEntry', component: EmailEntry },
  { name: 'FinishSignIn', component: FinishSignIn, path: 'sign-in' },
  { name: 'NewPassword', component: NewPassword, path: 'reset-password' },
];
