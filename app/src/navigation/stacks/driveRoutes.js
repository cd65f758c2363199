import AlertSettings from '../../screens/Drive/AlertSettings';
import ToPay from '../../screens/Drive/ToPay';

export const driveRoutes = [
  { name: 'AlertSettings', component: AlertSettings },
  { name: 'ToPay', component: ToPay, path: 'to-pay' },
];
