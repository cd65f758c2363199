import FiveTabs, { TAB_PATHS } from './FiveTabs';
import { accountRoutes } from './stacks/accountRoutes';
import { driveRoutes } from './stacks/driveRoutes';
import { garageRoutes } from './stacks/garageRoutes';
import { nearbyRoutes } from './stacks/nearbyRoutes';
import { onboardingRoutes } from './stacks/onboardingRoutes';
import { planRoutes } from './stacks/planRoutes';
import { signInRoutes } from './stacks/signInRoutes';
import { zoneRoutes } from './stacks/zoneRoutes';

/** A route is `{ name, component, path }`; with a path, links can open it. */
export const ROUTES_BY_STAGE = {
  'sign-in': signInRoutes,
  onboarding: onboardingRoutes,
  app: [
    { name: 'Tabs', component: FiveTabs, path: { screens: TAB_PATHS } },
    ...accountRoutes,
    ...driveRoutes,
    ...garageRoutes,
    ...nearbyRoutes,
    ...planRoutes,
    ...zoneRoutes,
  ],
};
