import {
  ALL_BUT_MOTORCYCLES,
  ALL_HOURS,
  chargeNoncompliant,
} from './chargeRules.js';

const CENTRES = {
  Aberdeen: { lat: 57.1455, lng: -2.1025 },
  Dundee: { lat: 56.4608, lng: -2.9715 },
  Edinburgh: { lat: 55.948, lng: -3.1945 },
  Glasgow: { lat: 55.8615, lng: -4.2545 },
};

export const SCOTTISH_ZONES = Object.entries(CENTRES).map(([city, centre]) => ({
  id: `${city.toLowerCase()}-lez`,
  name: `${city} Low Emission Zone`,
  shortName: `${city} LEZ`,
  type: 'LEZ',
  centre,
  schedule: ALL_HOURS,
  prohibits: true,
  charges: chargeNoncompliant(ALL_BUT_MOTORCYCLES, 0),
  exemptsHistoricClass: true,
  mayExemptFromAge: 30,
  penaltyPence: 6000,
  penaltyNote:
    'Halved if paid within 14 days. It doubles with each repeat within 90 days, up to £480 for a car or van and £960 for a lorry or bus.',
  checkerUrl: 'https://vehicleemissionscheck.service.gov.scot/',
  notes: `${city} city centre.`,
  restrictions: [
    'Vehicles below the standard are banned. You cannot pay to go in.',
    'Petrol engines need Euro 4, diesels Euro 6, and lorries and buses Euro VI.',
    'A vehicle that stays parked is not penalised.',
  ],
  exemptions: [
    'Motorcycles and mopeds.',
    'Vehicles at least 30 years old, out of production and in their original state.',
    'Blue Badge holders who have registered.',
  ],
  pricesAsOf: '2024',
  sources: [
    {
      title: 'A trans.info report of the start of enforcement',
      url: 'https://trans.info/en/low-emission-zones-now-fully-enforced-in-aberdeen-dundee-and-edinburgh-389361',
      date: '2024',
    },
  ],
}));
