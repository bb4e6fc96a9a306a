/** The providers of the data that the app shows, in display order. */
export const CREDITS = [
  {
    subject: 'Radar',
    source:
      'NEXRAD and TDWR data from NOAA’s National Weather Service and the FAA, distributed by NSF Unidata. Radar sites from NOAA’s National Centers for Environmental Information.',
  },
  {
    subject: 'Warnings and storm reports',
    source: 'NOAA’s National Weather Service, directly and through the Iowa Environmental Mesonet.',
  },
  {
    subject: 'Storm history',
    source:
      'NOAA’s Storm Prediction Center, National Centers for Environmental Information, National Hurricane Center and NWS damage surveys. Derechos by Squitieri, Wade and Jirak. Daily observations compiled by Lai and Dzombak (2019).',
  },
  {
    subject: 'Outlooks and discussions',
    source: 'NOAA’s Storm Prediction Center, directly and through the Iowa Environmental Mesonet.',
  },
  { subject: 'Lightning', source: 'The Geostationary Lightning Mapper on NOAA’s GOES satellites.' },
  {
    subject: 'Soundings',
    source:
      'NOAA’s Rapid Refresh model, and weather balloons through the Iowa Environmental Mesonet.',
  },
  {
    subject: 'Road flood risk',
    source:
      'Our own estimate, from NEXRAD rainfall, NWS warnings and reports, and OpenStreetMap roads. Flash flood guidance from the NWS River Forecast Centers, through the Iowa Environmental Mesonet.',
  },
  {
    subject: 'Roads and water',
    source: '© OpenStreetMap contributors, © OpenMapTiles, served by OpenFreeMap.',
  },
  { subject: 'States and counties', source: 'US Census Bureau, through us-atlas.' },
  { subject: 'Towns', source: 'US Census Bureau gazetteer.' },
  {
    subject: 'Type and icons',
    source: 'Inter, under the SIL Open Font License. Lucide, under the ISC License.',
  },
];
