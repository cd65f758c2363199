// OS Open Names. Contains OS data © Crown copyright and database right.
import { isInUkBounds } from '@zoneahead/core/geometry/uk';
import { csvRows } from '../../imports/csv.js';
import { fromNationalGrid } from '../../imports/nationalGrid.js';
import { nameKey } from '../nameWords.js';
import { csvFilesIn } from './csvFiles.js';

const MOST_TITLE_ROWS = 20;

/** Tiles have no header, so each column also has its published position. */
const COLUMNS = {
  id: 0,
  name1: 2,
  name2: 4,
  name2Lang: 5,
  localType: 7,
  geometryX: 8,
  geometryY: 9,
  postcodeDistrict: 16,
  populatedPlace: 18,
  districtBorough: 21,
  countyUnitary: 24,
};

const NEEDED = ['ID', 'NAME1', 'LOCAL_TYPE', 'GEOMETRY_X', 'GEOMETRY_Y'];

const LOCAL_TYPES = new Map(
  Object.entries({
    city: { kind: 'town', fame: 5 },
    town: { kind: 'town', fame: 4 },
    village: { kind: 'town' },
    hamlet: { kind: 'district', fame: 2 },
    'other settlement': { kind: 'district', fame: 2 },
    'suburban area': { kind: 'district' },
    'railway station': { kind: 'station' },
    airport: { kind: 'airport' },
    hospital: { kind: 'landmark' },
    'road user services': { kind: 'landmark' },
    'vehicular ferry terminal': { kind: 'landmark' },
    'named road': { kind: 'street' },
    postcode: { kind: 'postcode' },
  }),
);

/** Column positions, if this row is a header. */
function readHeader(cells) {
  const headings = cells.map(nameKey);
  const missing = NEEDED.filter(name => !headings.includes(nameKey(name)));
  if (NEEDED.length - missing.length < 2) return null;
  if (missing.length) {
    throw new Error(`the header has no ${missing[0]} column.`);
  }
  return Object.keys(COLUMNS).map(name => [
    name,
    headings.indexOf(nameKey(name)),
  ]);
}

// No land lies within 1,000 m of the grid's axes, so "451,300" is not a decimal.
function gridMetres(text) {
  const [, grouping = ''] = /^\d{1,3}([,.\s])\d{3}(?!\d)/.exec(text) ?? [];
  return Number(text.replaceAll(grouping, '').replace(',', '.'));
}

function positionOf({ geometryX, geometryY }) {
  const grid = [geometryX, geometryY].map(gridMetres);
  if (!grid.every(metres => metres > 1000 && metres < 2e6)) return null;
  const [lng, lat] = fromNationalGrid(grid).map(n => Number(n.toFixed(5)));
  return isInUkBounds({ lat, lng }) ? { lat, lng } : null;
}

function toPlace(record, type, position) {
  const names = [record.name1, record.name2];
  const [name, otherName] =
    record.name2Lang === 'eng' ? names.reverse() : names;
  const areas = [
    record.populatedPlace,
    record.districtBorough,
    record.countyUnitary,
    type.kind === 'street' && record.postcodeDistrict,
  ];
  return { id: record.id, name, otherName, areas, ...type, ...position };
}

async function* readTile(stream, tally) {
  let columns = Object.entries(COLUMNS);
  let last = null;
  const widthsAbove = new Set();
  for await (const { cells, line } of csvRows(stream)) {
    const record = Object.fromEntries(
      columns.map(([name, position]) => [name, cells[position] ?? '']),
    );
    const type = LOCAL_TYPES.get(record.localType.toLowerCase());
    const isData = type || /^\d/.test(record.geometryY);
    if (!isData) {
      const header = readHeader(cells);
      if (!header && (last || line > MOST_TITLE_ROWS)) {
        throw new Error(`line ${line} is not a row of OS Open Names.`);
      }
      columns = header ?? columns;
      continue;
    }
    if (last) widthsAbove.add(last.width);
    last = { line, width: cells.length };
    if (!type) {
      tally.drop('not a destination, such as a hill or part of a road');
      continue;
    }
    const position = positionOf(record);
    if (!position || !record.name1 || !record.id) {
      throw new Error(
        `line ${line} needs an ID, a name and National Grid metres such as 331719.8, but its position is "${record.geometryX}", "${record.geometryY}".`,
      );
    }
    yield toPlace(record, type, position);
  }
  // Rows of mixed widths have only lost their empty cells, to a spreadsheet.
  if (widthsAbove.size === 1 && last.width < [...widthsAbove][0]) {
    throw new Error(`it is cut off in line ${last.line}. Download it again.`);
  }
}

/** Streams the places in a zip, a folder or one tile. */
export async function* readOpenNames(path, tally) {
  let isEmpty = true;
  for await (const { name, stream } of csvFilesIn(path)) {
    try {
      for await (const place of readTile(stream, tally)) {
        isEmpty = false;
        yield place;
      }
    } catch (cause) {
      throw new Error(`${name}: ${cause.message}`, { cause });
    }
  }
  if (isEmpty) throw new Error(`${path} holds no OS Open Names places.`);
}
