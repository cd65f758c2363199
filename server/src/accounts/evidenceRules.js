import {
  emailCodeRules,
  emailRules,
  linkRules,
} from '@zoneahead/core/schemas/account';

/** A link's `token`, or else the `email` and the `code` that was sent to it. */
export const evidenceRules = linkRules
  .concat(emailRules)
  .concat(emailCodeRules)
  .partial()
  .test(
    'evidence',
    "Give the link's token, or an email and its code",
    evidence => Boolean(evidence?.token || (evidence?.email && evidence.code)),
  );
