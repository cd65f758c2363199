export const OUTCOME_LOOKS = {
  ban: { tone: 'danger', icon: 'minus-circle' },
  charge: { tone: 'caution', icon: 'alert' },
  free: { tone: 'info', icon: 'check-circle' },
};
