export { version as APP_VERSION } from '../../package.json';

/** Keep this in step with docs/privacy.md. */
export const WHAT_IS_STORED = [
  {
    icon: 'server',
    title: 'On our server',
    detail:
      'Your name, email, postcode and settings; vehicles, MOT history and reminders; the planned route of trips you save or start; referrals, garages you chose to book with, and feedback.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Only on this phone',
    detail:
      'The zones you entered, your To pay list and recent places. The phone also keeps a copy of your account, to work offline.',
  },
  {
    icon: 'map-marker-off',
    title: 'Nowhere',
    detail:
      'The track of where you drive. Alerts are worked out on your phone. A search sends its position to our server, which forgets it unless you save or start the trip.',
  },
  {
    icon: 'share-variant',
    title: 'Shared with others',
    detail:
      'Your registration goes to DVSA for its MOT history. A garage gets your details when you open its booking page. Our mail service carries our emails. Google draws the map, so it sees the area you view.',
  },
  {
    icon: 'delete-clock',
    title: 'For how long',
    detail:
      'Our server keeps your data, even deleted vehicles and cancelled trips, until you delete your account. That removes it at once, from this phone too. A charge leaves To pay six weeks after its deadline.',
  },
];

export const DATA_CREDITS = [
  {
    title: 'Zones',
    detail:
      'Transport for London and the councils that run each zone. Powered by TfL Open Data. Contains OS data © Crown copyright and database rights 2016, and Geomni UK Map data © and database rights 2019.',
  },
  {
    title: 'MOT history and fuel prices',
    detail:
      'The Driver and Vehicle Standards Agency, and Fuel Finder. Contains public sector information licensed under the Open Government Licence v3.0.',
  },
  {
    title: 'Routes and car parks',
    detail: '© OpenStreetMap contributors, under the Open Database Licence.',
  },
  {
    title: 'Places',
    detail:
      'Contains OS, Royal Mail and National Statistics data © Crown and Royal Mail copyright and database right. Towns are from GeoNames, under CC BY 4.0.',
  },
  { title: 'Map', detail: '© Google' },
];

export const LICENCE_URLS = [
  'https://www.openstreetmap.org/copyright',
  'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
];
