/** A map's camera until it knows where the driver is. */
export const WHOLE_UK = { lat: 54.4, lng: -3, zoom: 5 };
