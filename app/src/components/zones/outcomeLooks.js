export const OUTCOME_LOOKS = {
  ban: { tone: 'danger', icon: 'minus-circle' },
  charge: { tone: 'caution', icon: 'currency-gbp' },
  free: { tone: 'info', icon: 'check-circle' },
};
