import About from '../../screens/Account/About';
import AlreadySignedIn from '../../screens/Account/AlreadySignedIn';
import ConfirmationLink from '../../screens/Account/ConfirmationLink';
import DeleteAccount from '../../screens/Account/DeleteAccount';
import EmailSettings from '../../screens/Account/EmailSettings';
import PasswordSettings from '../../screens/Account/PasswordSettings';
import Profile from '../../screens/Account/Profile';
import Referral from '../../screens/Account/Referral';
import ReminderSettings from '../../screens/Account/ReminderSettings';

export const accountRoutes = [
  { name: 'About', component: About },
  {
    name: 'AlreadySignedIn',
    component: AlreadySignedIn,
    path: { path: 'sign-in', alias: ['reset-password', 'join'] },
  },
  {
    name: 'ConfirmationLink',
    component: ConfirmationLink,
    path: 'confirm-email',
  },
  { name: 'DeleteAccount', component: DeleteAccount },
  { name: 'EmailSettings', component: EmailSettings },
  { name: 'PasswordSettings', component: PasswordSettings },
  { name: 'Profile', component: Profile },
  { name: 'Referral', component: Referral },
  { name: 'ReminderSettings', component: ReminderSettings },
];
