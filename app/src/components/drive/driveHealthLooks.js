export const DRIVE_HEALTH_LOOKS = {
  watching: {
    icon: 'shield-check',
    tone: 'good',
    title: 'Drive mode is on',
  },
  searching: {
    icon: 'crosshairs',
    tone: 'neutral',
    title: 'Finding your position',
  },
  signal: {
    icon: 'crosshairs-question',
    tone: 'danger',
    title: 'No GPS signal',
    advice: 'No warnings until it returns. Watch for signs.',
  },
  location: {
    icon: 'crosshairs-off',
    tone: 'danger',
    title: 'Precise location is off',
    advice: 'No warnings until you allow it.',
  },
  muted: {
    icon: 'bell-off',
    tone: 'caution',
    title: 'Keep ZoneAhead on screen',
    advice: 'Notifications and spoken alerts are both off.',
  },
  background: {
    icon: 'cellphone-information',
    tone: 'caution',
    title: 'Keep ZoneAhead on screen',
    advice: "This phone didn't let it run in the background.",
  },
};
