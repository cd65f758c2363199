// Quiet and cool, so that amber and red zones are what stands out.
import {
  dayPalette as day,
  nightPalette as night,
} from '../../../../app/src/config/palettes';

const road = (fill, edge) => ({ fill, edge });

export const DAY_INKS = {
  country: '#E1EFDA',
  town: '#EAEDF4',
  building: '#DDE1EC',
  buildingEdge: '#D3D7E5',
  park: '#C3E6BE',
  water: '#A6D0F5',
  border: '#9AA3BF',
  lane: road('#FFFFFF', '#D2D7E5'),
  main: road('#FFFFFF', '#B6BED6'),
  trunk: road('#C9D3EC', '#A3B0D3'),
  motorway: road('#9DB1E3', '#7C92CB'),
  halo: day.page,
  townName: '#222F5C',
  districtName: '#69739A',
  streetName: day.muted,
  parkName: '#37743F',
  waterName: '#336CA8',
  stationName: day.info.ink,
};

export const NIGHT_INKS = {
  country: '#0C1D3A',
  town: '#12214A',
  building: '#192A58',
  buildingEdge: '#1F3265',
  park: '#10353A',
  water: '#020A22',
  border: '#53639B',
  lane: road('#24366B', '#24366B'),
  main: road('#3A4E8C', '#2A3C74'),
  trunk: road('#4A60A3', '#33467F'),
  motorway: road('#6179BF', '#425796'),
  halo: '#0A1636',
  townName: night.text,
  districtName: '#94A1D0',
  streetName: '#BAC4EA',
  parkName: '#7CC29A',
  waterName: '#6F94D6',
  stationName: night.info.ink,
};
