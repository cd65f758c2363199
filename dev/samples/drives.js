import { trackAtSpeed } from '../phone/tracks.js';
import { readPoints, readRows } from './sketch/notation.js';
import { curveThrough } from './sketch/shapes.js';

// Each line is `name | what it shows | weekday time | mph | positions`.
const SKETCH = `
Into central London | Congestion Charge ahead, then entry | 10:00 | 25 | 51.5345,-0.1390 51.5300,-0.1388 51.5250,-0.1383 51.5205,-0.1343 51.5164,-0.1304 51.5132,-0.1291 51.5100,-0.1281
Along the M4 | The ULEZ at 70 mph, warned early | 10:00 | 70 | 51.492,-0.545 51.495,-0.497 51.4950,-0.4530 51.4895,-0.4080
Round the ring road | On the edge, but never in | 10:00 | 25 | 51.5255,-0.1770 51.5183,-0.1675 51.5208,-0.1655 51.5222,-0.1570 51.5232,-0.1505 51.5238,-0.1440 51.5250,-0.1383
Into Glasgow | A ban for an older diesel | 10:00 | 25 | 55.8680,-4.2950 55.8655,-4.2820 55.8628,-4.2703 55.8610,-4.2520
Into Bristol | A Clean Air Zone | 10:00 | 25 | 51.4720,-2.5896 51.4660,-2.5900 51.4592,-2.5910 51.4565,-2.5955 51.4525,-2.5980
Across midnight | Two days of ULEZ | 23:58 | 25 | 51.556,-0.214 51.5370,-0.1920 51.5255,-0.1770`;

export const SAMPLE_DRIVES = readRows(SKETCH).map(
  ([name, about, clock, mph, positions]) => ({
    name,
    about,
    clock,
    track: trackAtSpeed(
      curveThrough(readPoints(positions)).map(([lng, lat]) => ({ lat, lng })),
      Number(mph),
    ),
  }),
);
