import { array, boolean, object, string } from 'yup';
import { textField, wholeNumberField } from './fields.js';
import { postcodeField } from './postcode.js';

export const ALERT_DISTANCE_M = { min: 300, max: 2000 };
export const LEAST_PASSWORD_LENGTH = 10;
export const EMAIL_CODE_LENGTH = 6;
export const REFERRAL_CODE_LENGTH = 8;

/** How long an emailed link and its code work, by what they are for. */
export const PROOF_LIFE_MINUTES = {
  'sign-in': 15,
  'reset-password': 15,
  'confirm-email': 60,
};

const withoutGaps = typed =>
  typeof typed === 'string' ? typed.replace(/[\s-]/g, '') || undefined : typed;

const email = textField(254)
  .lowercase()
  .required('Enter your email address')
  .email('Enter an email address like name@example.com')
  .matches(/\.[^@.]+$/, {
    message: 'Enter an email address like name@example.com',
    excludeEmptyString: true,
  });

const name = textField(80).required('Enter your name');

const anyPassword = string().max(200, 'Use at most ${max} characters');
const password = anyPassword.required('Enter your password');
const newPassword = anyPassword
  .required('Choose a password')
  .min(LEAST_PASSWORD_LENGTH, 'Use at least ${min} characters');

const referralCode = textField(40)
  .nullable()
  .transform(withoutGaps)
  .uppercase()
  .matches(
    new RegExp(`^[A-Z0-9]{${REFERRAL_CODE_LENGTH}}$`),
    `A referral code has ${REFERRAL_CODE_LENGTH} letters and numbers`,
  );

const askForCode = `Enter the ${EMAIL_CODE_LENGTH} digits from the email`;
const code = textField(20)
  .transform(withoutGaps)
  .required(askForCode)
  .matches(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), askForCode);

const MOST_LEAD_TIMES = 8;
const leadDays = array(wholeNumberField(0, 90).required())
  .transform(days =>
    Array.isArray(days)
      ? // One too many is enough to refuse it without checking the rest.
        [...new Set(days)].slice(0, MOST_LEAD_TIMES + 1).sort((a, b) => b - a)
      : days,
  )
  .max(MOST_LEAD_TIMES, 'Choose at most ${max} reminders');

export const signInRules = object({ email, password });

export const newcomerRules = object({ name, referralCode });

export const signUpRules = newcomerRules.shape({
  email,
  password: newPassword,
});

export const emailRules = object({ email });

export const emailCodeRules = object({ code });

export const linkRules = object({
  token: string()
    .required()
    .matches(/^[0-9a-f]{64}$/, 'This link is incomplete'),
});

export const newPasswordRules = object({ password: newPassword });

/** An account that has a password gives it again before a risky change. */
export const passwordCheckRules = hasPassword =>
  object({ currentPassword: hasPassword ? password : anyPassword });

export const contactRules = object({ name, postcode: postcodeField() });

export const profileChangeRules = contactRules.shape({
  name: textField(80).min(1, 'Enter your name'),
  alertDistanceM: wholeNumberField(ALERT_DISTANCE_M.min, ALERT_DISTANCE_M.max),
  voiceAlerts: boolean(),
  motLeadDays: leadDays,
  insuranceLeadDays: leadDays,
  pushToken: textField(1024).nullable(),
});
