const PLATE_STYLES = [
  /^([A-Z]{2}\d\d)([A-Z]{3})$/, // AB12 CDE, since 2001
  /^([A-Z]\d{1,3})([A-Z]{3})$/, // A123 BCD
  /^([A-Z]{3})(\d{1,3}[A-Z])$/, // ABC 123D
  /^([A-Z]{1,3})(\d{1,4})$/, // dateless, and Northern Ireland
  /^(\d{1,4})([A-Z]{1,3})$/,
];

/** Puts the space where a number plate has it. */
export function formatRegistration(registration) {
  const style = PLATE_STYLES.find(pattern => pattern.test(registration));
  return style ? registration.replace(style, '$1 $2') : registration;
}

const asLetters = text => text.replaceAll('0', 'O').replaceAll('1', 'I');
const asDigits = text => text.replaceAll('O', '0').replaceAll('I', '1');

/** The plate that was probably meant, when O and 0 or I and 1 are muddled. */
export function mendRegistration(typed) {
  if (PLATE_STYLES.some(pattern => pattern.test(typed))) return typed;
  const mended =
    asLetters(typed.slice(0, 2)) +
    asDigits(typed.slice(2, 4)) +
    asLetters(typed.slice(4));
  return PLATE_STYLES[0].test(mended) ? mended : typed;
}
