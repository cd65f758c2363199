import SignIn from '../../screens/SignIn/SignIn';

export const signInRoutes = [{ name: 'SignIn', component: SignIn }];
