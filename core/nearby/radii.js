// How far each search looks, until the driver widens it.
export const USUAL_PARKING_RADIUS_M = 2000;
export const FUEL_RADIUS_M = 5000;
export const PARTNER_RADIUS_M = 25_000;

export const PARKING_RADII_M = [500, 1000, 2000, 3000, 5000];
export const WIDEST_SEARCH_M = 50_000;
