const arcGis = layer =>
  `${layer}/query?where=1%3D1&outFields=*&outSR=4326&f=geojson`;

const openLicence = publisher => `${publisher}, Open Government Licence`;

const TFL =
  'Powered by TfL Open Data. Contains OS data © Crown copyright and database rights 2016, and Geomni UK Map data © and database rights [2019]';

const GREATER_LONDON = { areaKm2: 1528, credit: TFL };

/**
 * Where each boundary is published, in the order to try, with the area that it
 * should have. A zone without `urls` or `sameAs` comes only from a folder.
 */
export const BOUNDARY_SOURCES = {
  'london-ccz': {
    areaKm2: 21.37,
    credit: TFL,
    urls: [
      arcGis(
        'https://services1.arcgis.com/YswvgzOodUvqkoCN/arcgis/rest/services/Congestion_Charge_Zone/FeatureServer/8',
      ),
      'https://s3-eu-west-1.amazonaws.com/roads.data.tfl.gov.uk/boundaries/CC_Boundary_20211026_Shape%20Files.zip',
    ],
  },
  'london-ulez': {
    ...GREATER_LONDON,
    urls: [
      'https://data.london.gov.uk/download/vd455/0cab9a8b-ca8a-47b0-aaf8-0e77a9041a19/LondonWideUltraLowEmissionZone.geojson',
      'https://s3.eu-west-1.amazonaws.com/roads.data.tfl.gov.uk/Boundaries/ULEZ_Boundary_20230829_Shape+Files.zip',
    ],
  },
  'london-lez': { ...GREATER_LONDON, sameAs: 'london-ulez' },
  'bath-caz': {
    areaKm2: 3.2,
    credit: openLicence('Bath and North East Somerset Council'),
    urls: [
      'https://xmap-hub.s3.eu-west-2.amazonaws.com/public-sector/bathnes/bath_clean_air_zone.geojson',
    ],
  },
  'birmingham-caz': {
    areaKm2: 7.66,
    credit: openLicence('Transport for West Midlands'),
    urls: [
      arcGis(
        'https://maps.tfwm.org.uk/server/rest/services/Hosted/Clean_Air_Zone/FeatureServer/0',
      ),
    ],
  },
  'bradford-caz': {
    areaKm2: 21.99,
    credit: openLicence('City of Bradford Metropolitan District Council'),
    urls: [
      arcGis(
        'https://gis.bradford.gov.uk/server/rest/services/Open_Data/Clean_Air_Zone_Boundary/MapServer/0',
      ),
    ],
  },
  'bristol-caz': {
    areaKm2: 3.26,
    credit: openLicence('Bristol City Council'),
    urls: [
      arcGis(
        'https://maps2.bristol.gov.uk/server2/rest/services/ext/ll_transport/MapServer/61',
      ),
    ],
  },
  'portsmouth-caz': { areaKm2: 2.63, credit: 'Portsmouth City Council' },
  'sheffield-caz': {
    areaKm2: 2.37,
    credit: openLicence('Sheffield City Council'),
    urls: [
      arcGis(
        'https://sheffieldcitycouncil.cloud.esriuk.com/server/rest/services/AGOL/OpenData/MapServer/28',
      ),
    ],
  },
  'tyneside-caz': {
    areaKm2: 2.29,
    credit: 'Gateshead Council',
    urls: [
      arcGis(
        'https://gis.gateshead.gov.uk/server/rest/services/Hosted/CleanAirZone2/FeatureServer/0',
      ),
    ],
  },
  'aberdeen-lez': {
    areaKm2: 0.86,
    credit: 'Aberdeen City Council',
    urls: [
      arcGis(
        'https://services5.arcgis.com/0sktPVp3t1LvXc9z/arcgis/rest/services/LEZ_Low_Emission_Zone/FeatureServer/52',
      ),
    ],
  },
  'dundee-lez': {
    areaKm2: 0.46,
    credit: 'Dundee City Council',
    urls: [
      arcGis(
        'https://services.arcgis.com/GlZ1P6ksdiXNYhvC/arcgis/rest/services/LEZ_Boundary/FeatureServer/425',
      ),
    ],
  },
  'edinburgh-lez': {
    areaKm2: 3.03,
    credit: openLicence('City of Edinburgh Council'),
    urls: [
      arcGis(
        'https://services-eu1.arcgis.com/FgpikkYuSUOuITxp/arcgis/rest/services/Low_Emission_Zone/FeatureServer/59',
      ),
    ],
  },
  'glasgow-lez': {
    areaKm2: 3.06,
    credit: openLicence('Glasgow City Council'),
    urls: [
      arcGis(
        'https://www.mapping.glasgow.gov.uk/arcgis_web/rest/services/OPEN_DATA/Low_Emission_Zone/MapServer/0',
      ),
    ],
  },
};
