// Every text and ground pair here keeps a contrast of 4.5 or more.

/** `ink` is for text and icons on the page, on a card or on `soft`. */
const tone = (solid, onSolid, soft, onSoft, ink) => ({
  solid,
  onSolid,
  soft,
  onSoft,
  ink,
});

export const brand = {
  navy: '#002682',
  lime: '#86DF20',
  amber: '#F2AE14',
  red: '#C40A00',
  green: '#1F7A33',
  blue: '#1E45B5',
  white: '#FFFFFF',
  plate: '#FFD21F',
  onPlate: '#111111',
};

const onNavy = {
  hero: brand.navy,
  onHero: brand.white,
  onHeroMuted: '#CCD4E6',
  heroPanel: 'rgba(255, 255, 255, 0.13)',
  heroLine: 'rgba(255, 255, 255, 0.2)',
  heroCircle: 'rgba(255, 255, 255, 0.08)',
};

export const dayPalette = {
  ...onNavy,
  isNight: false,
  primary: brand.navy,
  onPrimary: brand.white,
  page: '#FFFFFF',
  card: '#E5ECFF',
  raised: '#FFFFFF',
  text: '#00103D',
  muted: '#525C85',
  line: '#CBD5F2',
  outline: '#75777F',
  scrim: 'rgba(0, 12, 41, 0.45)',
  info: tone(brand.blue, brand.white, '#D6E3FF', '#001B3D', brand.blue),
  good: tone(brand.lime, '#1A3700', '#E8F5D8', '#1A3700', '#2F6100'),
  caution: tone(brand.amber, '#3E2D00', '#FFEFD5', '#3E2D00', '#7A5200'),
  danger: tone(brand.red, brand.white, '#FFDAD6', '#410002', '#B30900'),
  neutral: tone('#525C85', brand.white, '#DFE2EB', '#00103D', '#525C85'),
};

export const nightPalette = {
  ...onNavy,
  isNight: true,
  primary: '#B3C3FF',
  onPrimary: '#001653',
  page: '#000C29',
  card: '#0B1D52',
  raised: '#0B1D52',
  text: '#EEF2FF',
  muted: '#A5B1DE',
  line: '#24397D',
  outline: '#7F8CBF',
  scrim: 'rgba(0, 2, 10, 0.65)',
  info: tone('#2B55D0', brand.white, '#16307F', '#E5ECFF', '#B3C3FF'),
  good: tone(brand.lime, '#1A3700', '#15341F', '#DFF7C2', '#A5EB55'),
  caution: tone(brand.amber, '#3E2D00', '#3D2F10', '#FFE9BD', '#FFC94F'),
  danger: tone(brand.red, brand.white, '#4D1420', '#FFDAD6', '#FFA69E'),
  neutral: tone('#A5B1DE', '#000C29', '#222F5C', '#EEF2FF', '#B4BEE4'),
};
