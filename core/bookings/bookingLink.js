// A partner's booking address, with placeholders such as {registration}.
import { listOf } from '../format/words.js';

const DETAILS = ['registration', 'name', 'email', 'postcode', 'motExpiry'];
const PLACEHOLDER = new RegExp(`\\{(${DETAILS.join('|')})\\}`, 'g');
const ADDRESS =
  /^https:\/\/((?:[a-z0-9-]+\.)+[a-z][a-z0-9-]+)(?::\d{1,5})?(\/[^?#]*)?(?:[?#].*)?$/i;

/** Why a template cannot be used, or null if it can. */
export function templateFault(template) {
  const parts = ADDRESS.exec(template);
  if (!parts) return 'Start with https:// and a plain domain name';
  if (/[^!-~]|[\\<>"]/.test(template)) {
    return 'Percent-encode spaces and special characters';
  }
  if (/[{}]/.test(template.replace(PLACEHOLDER, ''))) {
    return `The placeholders are ${listOf(DETAILS.map(name => `{${name}}`))}`;
  }
  // No encoding stops a name of ".." from leading to another page.
  if (detailsAskedBy(parts[2] ?? '').some(name => name !== 'registration')) {
    return 'Only {registration} can come before the "?"';
  }
  return template.includes('{registration}') ? null : 'Include {registration}';
}

export const detailsAskedBy = template =>
  DETAILS.filter(name => template.includes(`{${name}}`));

export const bookingDomain = template =>
  ADDRESS.exec(template)[1].toLowerCase();

export const fillTemplate = (template, details) =>
  template.replace(PLACEHOLDER, (_, name) =>
    encodeURIComponent(details[name] ?? ''),
  );
