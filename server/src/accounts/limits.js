const MINUTE_S = 60;
const rule = (name, tries, minutes) => ({
  name,
  tries,
  seconds: minutes * MINUTE_S,
});

// By network address. These are loose, as a mobile network's customers share one.
export const SIGN_UPS = rule('sign-ups', 60, 10);
export const SIGN_INS = rule('sign-ins', 200, 10);
export const MAIL_REQUESTS = rule('mail-requests', 60, 10);

// By driver.
export const RISKY_CHANGES = rule('risky-changes', 15, 15);

// By email address, whether or not it has an account.
export const PASSWORDS_PER_EMAIL = rule('passwords', 10, 15);
export const CODES_PER_EMAIL = rule('codes', 25, 24 * 60);

// The last link outlives this window, so using up the tries locks nobody out.
export const lettersPerEmail = purpose => rule(`${purpose}-letters`, 5, 15);
