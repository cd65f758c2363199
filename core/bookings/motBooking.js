export const PARTNER_RADIUS_M = 25_000;

export const isNorthernIrish = postcode => /^BT\d/.test(postcode ?? '');
