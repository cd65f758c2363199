import HapticFeedback from 'react-native-haptic-feedback';

const TYPES = {
  ban: 'notificationError',
  charge: 'notificationWarning',
  free: 'impactLight',
};

export const haptics = {
  alert: async severity =>
    HapticFeedback.trigger(TYPES[severity], {
      enableVibrateFallback: true,
      // A warning that can cost money is felt on a silenced phone too.
      ignoreAndroidSystemSettings: severity !== 'free',
    }),
};
