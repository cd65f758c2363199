import proj4 from 'proj4';

// EPSG:27700, with Ordnance Survey's Helmert shift to WGS84.
const NATIONAL_GRID = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m',
);

/** Turns `[easting, northing]` in metres into `[lng, lat]`. */
export const fromNationalGrid = position => NATIONAL_GRID.inverse(position);
