import Onboarding from '../../screens/Onboarding/Onboarding';

export const onboardingRoutes = [{ name: 'Onboarding', component: Onboarding }];
