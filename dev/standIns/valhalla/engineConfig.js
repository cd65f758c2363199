// Written out because the package's own generator needs Python.

// The engine will not start without these, though no route reads them.
const OTHER_SERVICES = {
  isochrone: {
    max_contours: 4,
    max_time_contour: 120,
    max_distance_contour: 200,
    max_locations: 1,
    max_distance: 25_000,
  },
  trace: {
    max_shape: 16_000,
    max_distance: 200_000,
    max_gps_accuracy: 100,
    max_search_radius: 100,
    max_alternates: 3,
    max_alternates_shape: 100,
  },
  skadi: { max_shape: 750_000, min_resample: 10 },
};

// The engine crashes on a costing that has no limits of its own.
const ROUTE_LIMITS = {
  max_distance: 5_000_000,
  max_locations: 20,
  max_matrix_distance: 400_000,
  max_matrix_location_pairs: 2500,
};

/** Valhalla's defaults, but with room to exclude a zone as large as the ULEZ. */
export const engineConfig = tileFolder => ({
  logging: { type: '' },
  mjolnir: { tile_dir: tileFolder, concurrency: 2 },
  loki: {
    actions: ['route', 'locate', 'status'],
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35_000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {},
  meili: { default: { breakage_distance: 2000 } },
  service_limits: {
    ...OTHER_SERVICES,
    auto: ROUTE_LIMITS,
    truck: ROUTE_LIMITS,
    max_alternates: 2,
    max_radius: 200,
    max_reachability: 100,
    max_exclude_locations: 50,
    max_exclude_polygons_length: 1_000_000,
    max_exclude_polygons_vertices: 100_000,
  },
});
