export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
};

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, hero: 30, round: 999 };

export const size = {
  touch: 44,
  driveTouch: 56,
  // The tab bar's corners and bubble reach over the foot of a tab's screen.
  tabOverlap: 20,
  tabClearance: 52,
};

const face = (fontSize, lineHeight, fontWeight) => ({
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing: 0,
});

export const typeScale = {
  figure: face(36, 42, '700'),
  display: face(28, 34, '700'),
  statistic: face(24, 30, '700'),
  heading: face(20, 26, '700'),
  largeTitle: face(18, 24, '700'),
  title: face(16, 22, '700'),
  lead: face(16, 23, '400'),
  rowTitle: face(15, 21, '600'),
  body: face(14, 20, '400'),
  strong: face(14, 20, '600'),
  detail: face(13, 18, '400'),
  caption: face(12, 16, '400'),
  label: face(12, 16, '600'),
};

export const shadow = {
  raised: { boxShadow: '0 2px 8px rgba(0, 12, 41, 0.22)' },
};

export const motion = {
  press: { tension: 300, friction: 20 },
  slide: { tension: 50, friction: 10 },
};

// Drive mode's text is large already, and must leave the road in view.
export const DRIVE_TEXT_GROWTH = 1.3;
