export const PARTNER_RADIUS_M = 25_000;
