const TFL_TUNNELS =
  'https://tfl.gov.uk/modes/driving/silvertown-blackwall-tunnels-charge';

/** Tolls with no booth, which are paid online. Positions are in mid-river. */
export const CROSSINGS = [
  {
    name: 'Dartford Crossing',
    url: 'https://www.gov.uk/pay-dartford-crossing-charge',
    lat: 51.4647,
    lng: 0.2586,
  },
  { name: 'Blackwall Tunnel', url: TFL_TUNNELS, lat: 51.5045, lng: -0.003 },
  { name: 'Silvertown Tunnel', url: TFL_TUNNELS, lat: 51.5025, lng: 0.012 },
  {
    name: 'Mersey Gateway',
    url: 'https://www.merseyflow.co.uk/',
    lat: 53.3528,
    lng: -2.713,
  },
  {
    name: 'Silver Jubilee Bridge',
    url: 'https://www.merseyflow.co.uk/',
    lat: 53.3466,
    lng: -2.7377,
  },
  {
    name: 'Tyne Tunnel',
    url: 'https://www.tt2.co.uk/',
    lat: 54.9868,
    lng: -1.485,
  },
];

/** The official payment address of a toll, or null. */
export const tollUrl = name =>
  CROSSINGS.find(crossing => crossing.name === name)?.url ?? null;

/** Tolls and fares are not priced, so a route with either is never free. */
export const hasUnpricedFees = ({ tolls, hasFerry }) =>
  tolls.length > 0 || hasFerry;
