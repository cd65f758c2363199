// Field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { osmTags } from './osmTags.js';

const UNITS_PER_DEGREE = 1e7;

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type, content) {
  const blob = message(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Numbers texts from 1, in the order that they are first met. */
function numbering() {
  const numbers = new Map();
  return {
    numbers,
    numberOf(text) {
      if (!numbers.has(text)) numbers.set(text, numbers.size + 1);
      return numbers.get(text);
    },
  };
}

function writeNode([position, id], pbf) {
  const [lng, lat] = position.split(',').map(Number);
  pbf.writeSVarintField(1, id);
  pbf.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
  pbf.writeSVarintField(9, Math.round(lng * UNITS_PER_DEGREE));
}

function writeWay({ id, keys, values, nodeIds }, pbf) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, keys);
  pbf.writePackedVarint(3, values);
  pbf.writePackedSVarint(
    8,
    nodeIds.map((nodeId, i) => nodeId - (nodeIds[i - 1] ?? 0)),
  );
}

/** The bytes of an .osm.pbf file, in which roads that share a point join. */
export function osmFile(roads) {
  const nodes = numbering();
  const strings = numbering();
  const ways = roads.map((road, i) => {
    const tags = osmTags(road);
    return {
      id: i + 1,
      keys: Object.keys(tags).map(strings.numberOf),
      values: Object.values(tags).map(strings.numberOf),
      nodeIds: road.points.map(String).map(nodes.numberOf),
    };
  });

  const group = (field, write, items) =>
    message(pbf => items.forEach(item => pbf.writeMessage(field, write, item)));
  const stringTable = message(pbf =>
    ['', ...strings.numbers.keys()].forEach(text =>
      pbf.writeStringField(1, text),
    ),
  );
  return Buffer.concat([
    fileBlock(
      'OSMHeader',
      message(pbf => pbf.writeStringField(4, 'OsmSchema-V0.6')),
    ),
    fileBlock(
      'OSMData',
      message(pbf => {
        pbf.writeBytesField(1, stringTable);
        pbf.writeBytesField(2, group(1, writeNode, [...nodes.numbers]));
        pbf.writeBytesField(2, group(3, writeWay, ways));
      }),
    ),
  ]);
}
