import {
  ALL_BUT_MOTORCYCLES,
  ALL_HOURS,
  CARS,
  chargeAll,
  chargeNoncompliant,
  HEAVY,
  perCategory,
  VANS,
} from './chargeRules.js';

const TFL = {
  centre: { lat: 51.5085, lng: -0.1215 },
  payWithinDays: 3,
  takesAutoPay: true,
  penaltyPence: 18000,
  penaltyNote: 'Halved if paid within 14 days.',
  paymentUrl: 'https://tfl.gov.uk/modes/driving/pay-to-drive-in-london',
  checkerUrl: 'https://tfl.gov.uk/modes/driving/check-your-vehicle/',
  pricesAsOf: '2026-11-19',
  sources: [
    {
      title: "Transport for London's charges, as transcribed by RideMatrix",
      url: 'https://github.com/romanpetrlik-ctrl/RideMatrix-WEB',
      date: '2026-11-19',
    },
  ],
};

const HISTORIC = {
  exemptsHistoricClass: true,
  exemptsBuiltBefore: '1973-01-01',
};
const HISTORIC_WORDS =
  'Vehicles in the historic tax class or built before 1973.';

function electricDiscounts(carPercent, goodsPercent, dates) {
  const terms = { fuelType: 'electric', autoPayOnly: true, ...dates };
  return [
    ...perCategory(CARS, { ...terms, percentOff: carPercent }),
    ...perCategory(['van', 'hgv'], { ...terms, percentOff: goodsPercent }),
  ];
}

const DIESEL_EURO_3 = { petrol: null, diesel: 3 };

export const LONDON_ZONES = [
  {
    ...TFL,
    id: 'london-ccz',
    name: 'London Congestion Charge',
    shortName: 'Congestion Charge',
    spokenName: 'Congestion Charge zone',
    type: 'CCZ',
    schedule: [
      { days: [1, 2, 3, 4, 5], start: '07:00', end: '18:00' },
      { days: [0, 6], start: '12:00', end: '18:00' },
    ],
    bankHolidayHours: [{ start: '12:00', end: '18:00' }],
    hasChristmasBreak: true,
    charges: [
      ...chargeAll(ALL_BUT_MOTORCYCLES, 1800, {
        latePence: 2100,
        validFrom: '2026-01-02',
      }),
      ...chargeAll(ALL_BUT_MOTORCYCLES, 1500, {
        latePence: 1750,
        validTo: '2026-01-01',
      }),
    ],
    discounts: [
      ...electricDiscounts(100, 100, {
        autoPayOnly: false,
        validTo: '2025-12-24',
      }),
      ...electricDiscounts(25, 50, {
        validFrom: '2026-01-02',
        validTo: '2030-03-03',
      }),
      ...electricDiscounts(12.5, 25, { validFrom: '2030-03-04' }),
    ],
    notes: 'Central London, inside the Inner Ring Road.',
    restrictions: [
      'Every fuel pays, electric included.',
      'One payment covers the day, however often you go in and out.',
      'Driving along the Inner Ring Road costs nothing.',
      'Any ULEZ or LEZ charge is owed as well.',
    ],
    exemptions: [
      'Motorcycles and mopeds.',
      'Blue Badge holders who have registered with TfL.',
      'London-licensed black cabs, but not private hire cars.',
      'Vehicles with nine or more seats can apply for 100% off.',
      'Electric vehicles get a discount, on Auto Pay only.',
      'Residents can apply for 90% off. From March 2027, new applicants need an electric vehicle.',
    ],
  },
  {
    ...TFL,
    ...HISTORIC,
    id: 'london-ulez',
    name: 'London ULEZ',
    shortName: 'ULEZ',
    spokenName: 'Ultra Low Emission Zone',
    type: 'ULEZ',
    schedule: ALL_HOURS,
    yearlyFreeDays: ['12-25'],
    charges: chargeNoncompliant([...CARS, ...VANS, 'motorcycle'], 1250),
    notes: 'Nearly all of Greater London. Heathrow is in; the M25 is not.',
    restrictions: [
      'Petrol engines need Euro 4, diesels Euro 6 and motorcycles Euro 3.',
      'A day ends at midnight, so a drive across midnight is charged twice.',
      'A vehicle that stays parked all day owes nothing.',
    ],
    exemptions: [
      HISTORIC_WORDS,
      'Lorries, buses and coaches, which come under the LEZ instead.',
      'London-licensed black cabs, but not private hire cars.',
      'The disabled tax class, until 24 October 2027. A Blue Badge is not enough by itself.',
    ],
  },
  {
    ...TFL,
    ...HISTORIC,
    id: 'london-lez',
    name: 'London LEZ',
    shortName: 'LEZ',
    spokenName: 'Low Emission Zone',
    type: 'LEZ',
    schedule: ALL_HOURS,
    standards: { van: DIESEL_EURO_3, minibus: DIESEL_EURO_3 },
    charges: [
      ...chargeNoncompliant(VANS, 10000),
      ...chargeNoncompliant(HEAVY, 10000, { penaltyPence: 100000 }),
      ...chargeNoncompliant(HEAVY, 30000, {
        belowEuro: 4,
        penaltyPence: 200000,
      }),
    ],
    penaltyPence: 50000,
    penaltyNote:
      'It depends on the vehicle, and is halved if paid within 14 days.',
    notes: 'The same area as the ULEZ, for older vans and heavy vehicles.',
    restrictions: [
      'Larger diesel vans and minibuses need Euro 3.',
      'Lorries, buses and coaches need Euro VI, and pay more below Euro IV.',
      'A day ends at midnight, so a drive across midnight is charged twice.',
    ],
    exemptions: [
      'Cars and motorcycles.',
      'Vans that weigh up to 1.205 tonnes empty.',
      HISTORIC_WORDS,
    ],
  },
];
