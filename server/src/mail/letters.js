// Anyone can have a mail sent to any address, so none quotes what was typed.
import { PROOF_LIFE_MINUTES } from '@zoneahead/core/schemas/account';
import {
  brandedPage,
  button,
  codeBox,
  paragraph,
  smallPrint,
} from './brandedPage.js';

const letter = (subject, blocks) => ({
  subject,
  ...brandedPage(subject, blocks),
});

const IGNORE_IT = "If you didn't ask for this, you can ignore it.";

const PROOF_WORDING = {
  'sign-in': {
    subject: 'Sign in to ZoneAhead',
    opening: 'Open this email on your phone and tap the button to sign in.',
    action: 'Sign in',
    ifNotYou: IGNORE_IT,
  },
  'reset-password': {
    subject: 'Reset your ZoneAhead password',
    opening:
      'Open this email on your phone and tap the button. Your old password works until you choose a new one.',
    action: 'Choose a new password',
    ifNotYou: IGNORE_IT,
  },
  'confirm-email': {
    subject: 'Confirm your email for ZoneAhead',
    opening:
      'Tap the button on the phone where you are signed in, to show that this address is yours.',
    action: 'Confirm my email',
    ifNotYou:
      "If this wasn't you, someone has typed your address. They can't confirm it without this email.",
  },
};

export function proofLetter(purpose, { link, code }) {
  const { subject, opening, action, ifNotYou } = PROOF_WORDING[purpose];
  const life = `${PROOF_LIFE_MINUTES[purpose]} minutes`;
  return letter(subject, [
    paragraph(opening),
    button(action, link),
    paragraph('Or type this code in the app:'),
    codeBox(code),
    smallPrint(
      `The link and code work once, within ${life}. Never share them. ${ifNotYou}`,
    ),
  ]);
}

export const NO_ACCOUNT = letter('No ZoneAhead account uses this email', [
  paragraph(
    'You asked to reset a password, but there is no account for this address. Try another address of yours, or create an account in the app.',
  ),
  smallPrint(IGNORE_IT),
]);

export const ADDRESS_IN_USE = letter(
  'This email already has a ZoneAhead account',
  [
    paragraph(
      'You asked to move an account to this address, but another account uses it. To free the address, sign in to that account with an email link, then change its email or delete it.',
    ),
    smallPrint(IGNORE_IT),
  ],
);

export const PASSWORD_CHANGED = letter('Your ZoneAhead password was changed', [
  paragraph(
    'Your account has a new password, and your other phones have been signed out.',
  ),
  smallPrint(
    "If this wasn't you, open the app and choose “Forgot password?” now.",
  ),
]);

export const EMAIL_CHANGED = letter('Your ZoneAhead email was changed', [
  paragraph(
    'Your account has moved to another address, so this one no longer signs in to it.',
  ),
  smallPrint(
    "If this wasn't you, open Account on a phone that is still signed in, then change the email back and choose a new password.",
  ),
]);
