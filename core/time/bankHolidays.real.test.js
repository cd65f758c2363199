import { readFileSync } from 'node:fs';
import { realDataPath } from '../test/realData.js';
import { bankHolidaysOf } from './bankHolidays.js';

const YEARS_WITH_ONE_OFFS = [2012, 2020, 2022, 2023];

test("computed holidays match GOV.UK's, in every year without a one-off", () => {
  const file = realDataPath('places/gov-uk-bank-holidays.json');
  const { events } = JSON.parse(readFileSync(file))['england-and-wales'];
  const official = events
    .map(event => event.date)
    .filter(date => !YEARS_WITH_ONE_OFFS.includes(parseInt(date)));
  const years = [...new Set(official.map(date => parseInt(date)))];
  expect(years).toContain(2028);
  expect(years.flatMap(bankHolidaysOf)).toEqual(official.sort());
});
