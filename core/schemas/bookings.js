import { object } from 'yup';
import { templateFault } from '../bookings/bookingLink.js';
import { UK_BOUNDS } from '../geometry/uk.js';
import { idField, listField, numberField, textField } from './fields.js';

const MOST_PARTNERS = 30_000;

const partnerId = textField(64).required('Give the partner an id');

const partner = object({
  id: partnerId,
  name: textField(80).required('Give a name'),
  address: textField(160).nullable(),
  lat: numberField(UK_BOUNDS.south, UK_BOUNDS.north).required(
    'Give a latitude',
  ),
  lng: numberField(UK_BOUNDS.west, UK_BOUNDS.east).required('Give a longitude'),
  bookingUrlTemplate: textField(1000)
    .required('Give the booking address')
    .test('template', (template, { createError }) => {
      const message = template && templateFault(template);
      return !message || createError({ message });
    }),
}).required('Give a partner');

function hasUniqueIds(partners, { createError, path }) {
  const ids = new Set();
  const at = (partners ?? []).findIndex(
    each => ids.size === ids.add(each?.id).size,
  );
  return (
    at < 0 ||
    createError({ path: `${path}[${at}].id`, message: 'This id is used twice' })
  );
}

export const partnerListRules = object({
  partners: listField(partner, MOST_PARTNERS)
    .required('List the partners')
    .min(1, 'List at least one partner')
    .test('unique', hasUniqueIds),
}).typeError('Send the list as { "partners": [...] }');

export const bookingReferralRules = object({
  vehicleId: idField().required('Give the vehicle'),
  partnerId,
});
