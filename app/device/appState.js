import { AppState } from 'react-native';

// iOS's "inactive" counts as away: behind a call or Siri, no banner is seen.
export const appState = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
