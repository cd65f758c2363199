import { addDays, addYears } from '@zoneahead/core/time/calendar';
import { motHistory } from './motHistory.js';

const describe = ([make, model, fuelType, primaryColour], date) => ({
  make,
  model,
  fuelType,
  primaryColour,
  registrationDate: date,
  manufactureDate: date,
  hasOutstandingRecall: 'Unknown',
});

/**
 * Invented vehicles as `{ registration, summary, reply }`, with deadlines
 * counted from `today`. Some have a `laterReply`, or `trouble` instead.
 */
export function samplePlates(today) {
  const tested = (badge, firstUsedDate, daysLeft, milesAYear = 8200) => ({
    ...describe(badge, firstUsedDate),
    firstUsedDate,
    motTests: motHistory({
      firstUsedDate,
      expiry: addDays(today, daysLeft),
      milesAYear,
    }).filter(test => test.completedDate > '2005'),
  });
  const untested = (badge, date) => ({
    ...describe(badge, date),
    manufactureYear: date.slice(0, 4),
    motTestDueDate: addDays(addYears(date, 3), -1),
  });
  const jazz = ['HONDA', 'JAZZ', 'Petrol', 'Red'];

  return [
    {
      registration: 'AB12CDE',
      summary: 'A 2012 petrol car',
      reply: tested(['FORD', 'FOCUS', 'Petrol', 'Blue'], '2012-03-21', 143),
    },
    {
      registration: 'LM63XKD',
      summary: 'A 2013 diesel car',
      reply: tested(
        ['VOLKSWAGEN', 'GOLF', 'Diesel', 'Grey'],
        '2013-10-04',
        212,
        9400,
      ),
    },
    {
      registration: 'YR19HWT',
      summary: 'A hybrid whose MOT is due soon',
      reply: tested(
        ['TOYOTA', 'YARIS', 'Hybrid Electric (Clean)', 'White'],
        '2019-03-15',
        19,
        6100,
      ),
    },
    {
      registration: 'BD15PXN',
      summary: 'A 2015 diesel van',
      reply: tested(
        ['FORD', 'TRANSIT CUSTOM', 'Diesel', 'White'],
        '2015-06-09',
        96,
        13800,
      ),
    },
    {
      registration: 'RC17ALL',
      summary: 'An outstanding recall',
      reply: {
        ...tested(['BMW', '320D', 'Diesel', 'Black'], '2017-05-02', 64, 11300),
        hasOutstandingRecall: 'Yes',
      },
    },
    {
      registration: 'EX09PRD',
      summary: 'An expired MOT',
      reply: tested(
        ['VAUXHALL', 'CORSA', 'Petrol', 'Silver'],
        '2009-04-17',
        -12,
        5900,
      ),
    },
    {
      registration: 'NEW1',
      summary: 'A new electric car, not yet tested',
      reply: untested(
        ['KIA', 'EV3', 'Electric', 'Green'],
        addDays(today, -200),
      ),
    },
    {
      registration: 'HJB742K',
      summary: 'A historic car, last tested long ago',
      reply: tested(
        ['MG', 'MIDGET', 'Petrol', 'Orange'],
        '1972-04-11',
        -3300,
        1400,
      ),
    },
    {
      registration: 'ST14LED',
      summary: 'Found once, then a year out of date',
      reply: tested(jazz, '2014-07-01', 250),
      laterReply: tested(jazz, '2014-07-01', 250 - 365),
    },
    { registration: 'ZZ99ZZZ', summary: 'Not found, like any unlisted plate' },
    { registration: 'ER50ROR', summary: 'A server error', trouble: 'error' },
    {
      registration: 'SL08WLY',
      summary: 'No answer in time',
      trouble: 'timeout',
    },
  ];
}
