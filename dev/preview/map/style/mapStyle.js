import { ROUND_ENDS } from './expressions';
import { landLayers, parkAndWaterLayers } from './groundLayers';
import { labelLayers } from './labelLayers';
import { laneLayers, roadLayers } from './roadLayers';

// Served by dev/standIns/mapTiles.
const SCENERY = {
  type: 'vector',
  tiles: [`${location.origin}/control/mapTiles/{z}/{x}/{y}`],
  maxzoom: 15,
};

const areaSource = areas => ({
  type: 'geojson',
  data: {
    type: 'FeatureCollection',
    features: areas.map(({ polygon, ...paint }, order) => ({
      type: 'Feature',
      geometry: polygon,
      properties: { ...paint, order },
    })),
  },
});

const AREA_FILLS = {
  id: 'area-fills',
  type: 'fill',
  source: 'areas',
  layout: { 'fill-sort-key': ['get', 'order'] },
  paint: { 'fill-color': ['get', 'fill'], 'fill-antialias': false },
};

const AREA_EDGES = {
  id: 'area-edges',
  type: 'line',
  source: 'areas',
  layout: { ...ROUND_ENDS, 'line-sort-key': ['get', 'order'] },
  paint: {
    'line-color': ['get', 'stroke'],
    'line-width': ['get', 'strokeWidth'],
  },
};

const lineSource = ({ id, points }) => [
  `line-${id}`,
  {
    type: 'geojson',
    data: {
      type: 'LineString',
      coordinates: points.map(({ lat, lng }) => [lng, lat]),
    },
  },
];

const lineLayer = ({ id, color, width, isDashed }) => ({
  id: `line-${id}`,
  type: 'line',
  source: `line-${id}`,
  layout: { ...ROUND_ENDS, ...(isDashed && { 'line-cap': 'butt' }) },
  paint: {
    'line-color': color,
    'line-width': width,
    ...(isDashed && { 'line-dasharray': [2, 2] }),
  },
});

/** The whole picture. MapLibre compares it with the last and redraws what differs. */
export const mapStyle = ({ inks, areas, lines }) => ({
  version: 8,
  transition: { duration: 0 },
  sources: {
    scenery: SCENERY,
    areas: areaSource(areas),
    ...Object.fromEntries(lines.map(lineSource)),
  },
  layers: [
    ...landLayers(inks),
    ...laneLayers(inks),
    ...parkAndWaterLayers(inks),
    AREA_FILLS,
    ...roadLayers(inks),
    AREA_EDGES,
    ...labelLayers(inks),
    ...lines.map(lineLayer),
  ],
});
