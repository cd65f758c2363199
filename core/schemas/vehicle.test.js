import { vehicleChangeRules } from './vehicle.js';

test('an overlong list of exemptions is refused without checking every item', async () => {
  const exemptZoneIds = Array(100_000).fill(null);
  const { errors } = await vehicleChangeRules
    .validate({ exemptZoneIds }, { abortEarly: false })
    .catch(error => error);
  expect(errors).toContain('List at most 500');
  expect(errors.length).toBeLessThan(1000);
});

test('a change that leaves the exemptions out does not clear them', () => {
  expect(vehicleChangeRules.validateSync({ autoPay: true })).toStrictEqual({
    autoPay: true,
  });
});
