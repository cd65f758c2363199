import { ALL_HOURS, chargeNoncompliant, HEAVY, VANS } from './chargeRules.js';

const CLASSES = {
  B: {
    light: ['taxi'],
    free: 'Private cars, vans, minibuses and motorcycles.',
  },
  C: { light: ['taxi', ...VANS], free: 'Private cars and motorcycles.' },
  D: { light: ['car', 'taxi', ...VANS], free: 'Motorcycles.' },
};

const AUTUMN_2026_GUIDE = {
  title: "The council's charges, as transcribed by Severin Finance",
  url: null,
  date: '2026-10-13',
};

const cleanAirZone = ({
  city,
  classLetter,
  lightPence,
  heavyPence,
  source,
  localRules = [],
  ...details
}) => ({
  id: `${city.toLowerCase()}-caz`,
  name: `${city} Clean Air Zone`,
  shortName: `${city} CAZ`,
  type: 'CAZ',
  classLetter,
  schedule: ALL_HOURS,
  charges: [
    ...chargeNoncompliant(CLASSES[classLetter].light, lightPence),
    ...chargeNoncompliant(HEAVY, heavyPence),
  ],
  exemptsHistoricClass: true,
  payWithinDays: 6,
  penaltyPence: 12000,
  penaltyNote: 'Halved if paid within 14 days. The charge is still owed.',
  paymentUrl: 'https://www.gov.uk/clean-air-zones',
  checkerUrl: 'https://www.gov.uk/clean-air-zones',
  restrictions: [
    'Petrol engines need Euro 4, diesels Euro 6, and lorries and buses Euro VI.',
    'A day ends at midnight, so a drive across midnight is charged twice.',
    ...localRules,
  ],
  exemptions: [
    CLASSES[classLetter].free,
    'Vehicles in the historic or disabled tax class.',
  ],
  pricesAsOf: source.date,
  sources: [source],
  ...details,
});

const MOTORHOMES = 'A large motorhome can apply to pay the van price.';

export const CLEAN_AIR_ZONES = [
  {
    city: 'Bath',
    classLetter: 'C',
    centre: { lat: 51.3825, lng: -2.3595 },
    lightPence: 900,
    heavyPence: 10000,
    notes: 'The centre of Bath.',
    localRules: [
      'A pick-up or camper approved as a goods vehicle (N1) counts as a van, even in private use.',
      MOTORHOMES,
    ],
    source: {
      title: 'Bath and North East Somerset Council',
      url: 'https://beta.bathnes.gov.uk/find-out-bath-clean-air-zone-charges',
      date: '2021',
    },
  },
  {
    city: 'Birmingham',
    classLetter: 'D',
    centre: { lat: 52.4795, lng: -1.8995 },
    lightPence: 800,
    heavyPence: 5000,
    notes: 'Everything inside the A4540 Middleway.',
    localRules: ['The Middleway is free, but the A38 tunnels are charged.'],
    source: AUTUMN_2026_GUIDE,
  },
  {
    city: 'Bradford',
    classLetter: 'C',
    centre: { lat: 53.796, lng: -1.759 },
    charges: [
      ...chargeNoncompliant(['taxi'], 700),
      ...chargeNoncompliant(VANS, 900),
      ...chargeNoncompliant(HEAVY, 5000),
    ],
    notes: 'Inner Bradford, and the valley north to Shipley.',
    localRules: [
      'Private hire cars have a stricter rule: a Euro 5 or 6 petrol hybrid. Check yours before you go.',
    ],
    source: {
      title: 'A Newslanes report of the launch prices',
      url: 'https://newslanes.com/2022/08/21/petrol-and-diesel-drivers-warned-of-new-clean-air-zones-set-to-launch-within-months/',
      date: '2022-08-21',
    },
  },
  {
    city: 'Bristol',
    classLetter: 'D',
    centre: { lat: 51.4515, lng: -2.598 },
    lightPence: 900,
    heavyPence: 10000,
    notes: 'Central Bristol and the Cumberland Basin.',
    source: AUTUMN_2026_GUIDE,
  },
  {
    city: 'Portsmouth',
    classLetter: 'B',
    centre: { lat: 50.7995, lng: -1.089 },
    lightPence: 1000,
    heavyPence: 5000,
    notes: 'The city centre, in the south-west of Portsea Island.',
    source: {
      title: 'A BBC News report of the launch prices',
      url: 'https://feeds.bbci.co.uk/news/uk-england-hampshire-59457957',
      date: '2021',
    },
  },
  {
    city: 'Sheffield',
    classLetter: 'C',
    centre: { lat: 53.3805, lng: -1.4705 },
    lightPence: 1000,
    heavyPence: 5000,
    notes: 'The city centre and its inner ring road.',
    localRules: ['Driving along the inner ring road is charged.', MOTORHOMES],
    source: {
      title: 'Sheffield City Council',
      url: 'https://www.sheffield.gov.uk/clean-air-zone-sheffield/clean-air-zone-charges-and-how-pay',
      date: '2023',
    },
  },
  {
    city: 'Tyneside',
    classLetter: 'C',
    centre: { lat: 54.9735, lng: -1.613 },
    lightPence: 1250,
    heavyPence: 5000,
    notes: 'Central Newcastle and its bridges to Gateshead.',
    localRules: [
      'The Tyne, Swing, High Level and Redheugh bridges are charged.',
    ],
    source: {
      title: 'A Fleet News report of the launch prices',
      url: 'https://www.fleetnews.co.uk/news/environment/2023/01/30/newcastle-clean-air-zone-launches-non-compliant-vans-charged-from-july',
      date: '2023-01-30',
    },
  },
].map(cleanAirZone);
