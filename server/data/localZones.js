import {
  ALL_BUT_MOTORCYCLES,
  chargeAll,
  chargeNoncompliant,
  daily,
} from './chargeRules.js';

const OXFORD_PAGE =
  'https://www.oxfordshire.gov.uk/transport-and-travel/oxford-zero-emission-zone-zez/check-your-vehicle-and-pay';
const DURHAM_PAGE =
  'https://durham.gov.uk/article/3437/Durham-Road-User-Charge-Zone';

export const LOCAL_ZONES = [
  {
    id: 'oxford-zez',
    name: 'Oxford Zero Emission Zone',
    shortName: 'Oxford ZEZ',
    type: 'LOCAL',
    centre: { lat: 51.7528, lng: -1.2592 },
    schedule: daily('07:00', '19:00'),
    charges: [
      ...chargeAll(['motorcycle'], 200),
      ...chargeAll(ALL_BUT_MOTORCYCLES, 400, {
        note: 'The price is halved if it emits under 75 g/km of CO₂.',
      }),
      ...chargeNoncompliant(ALL_BUT_MOTORCYCLES, 1000),
    ],
    exemptsElectric: true,
    payWithinDays: 6,
    penaltyPence: 6000,
    paymentUrl: OXFORD_PAGE,
    checkerUrl: OXFORD_PAGE,
    notes:
      "A few streets in the very centre of Oxford. The city also has traffic filters that fine cars without a permit. We can't warn you of those, so watch for their signs.",
    restrictions: [
      'Every petrol, diesel and hybrid vehicle pays.',
      'The price is higher below petrol Euro 4 or diesel Euro 6.',
      'One payment covers the day.',
    ],
    exemptions: ['Vehicles with no exhaust emissions.'],
    pricesAsOf: '2022',
    sources: [
      {
        title: 'Oxfordshire County Council',
        url: 'https://www.oxfordshire.gov.uk/residents/roads-and-transport/oxford-zero-emission-zone-zez/charges-oxfords-zez',
        date: '2022',
      },
    ],
  },
  {
    id: 'durham-ruc',
    name: 'Durham Road User Charge',
    shortName: 'Durham charge',
    spokenName: 'Durham road user charge zone',
    type: 'LOCAL',
    centre: { lat: 54.7742, lng: -1.5752 },
    schedule: daily('10:00', '02:00'),
    yearlyFreeDays: ['12-25', '12-26', '01-01'],
    charges: chargeAll(ALL_BUT_MOTORCYCLES, 500),
    payWithinHours: 24,
    penaltyPence: 5000,
    paymentUrl: DURHAM_PAGE,
    notes: 'The peninsula, from the Market Place to the cathedral.',
    restrictions: [
      'Every fuel pays, for driving in or out during the hours.',
      'We count the hours after midnight with the evening before. Check with the council when you pay.',
    ],
    exemptions: ['Motorcycles and mopeds.'],
    pricesAsOf: '2025',
    sources: [
      { title: 'Durham County Council', url: DURHAM_PAGE, date: '2025' },
    ],
  },
];
