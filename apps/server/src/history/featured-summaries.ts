import type { FeaturedSummary } from '@tornado/model/dossier';

const STORM_EVENTS = 'NCEI Storm Events Database';

/** By event id. Each text states only what its named source does. */
export const FEATURED_SUMMARIES: Readonly<Record<string, FeaturedSummary>> = {
  'tornado-19990503-2326-ok': {
    setup: {
      text: 'A dryline from western Kansas to western Texas was closing on warm, humid air. That evening’s profile for Oklahoma City held extreme instability (CAPE 4,117 J/kg) and strong turning near the ground (0–1 km helicity 308 m²/s²).',
      source: 'SPC’s SARS sounding database; Wikipedia, “1999 Bridge Creek–Moore tornado”',
    },
    survey: {
      text: 'It formed near Amber and first did F5 damage at Bridge Creek. Its strength rose and fell, returning to F5 just before Moore, and it went on through southeast Oklahoma City, Del City and Midwest City. More than 8,000 homes were damaged or destroyed.',
      source: 'Wikipedia, “1999 Bridge Creek–Moore tornado”',
    },
  },
  'tornado-20130520-1956-ok': {
    setup: {
      text: 'A balloon launched from Norman at noon, three hours before touchdown, found very unstable air (CAPE near 2,900 J/kg) under 52 kt of deep-layer shear. Tornadoes followed that afternoon and evening from central Oklahoma to near the Red River.',
      source: `NWS Norman sounding; ${STORM_EVENTS}`,
    },
    survey: {
      text: 'It was doing EF4 damage soon after forming in Newcastle, then crossed the Canadian River into the suburbs. More than 300 homes had EF4 or EF5 damage. Everyone at the wrecked Briarwood Elementary survived; seven children died at Plaza Towers Elementary when a wall fell.',
      source: STORM_EVENTS,
    },
  },
  'tornado-20110522-2234-mo': {
    setup: {
      text: 'A strong low over the northern Plains drew Gulf moisture north, under winds that turned with height. Afternoon heating set off storms along its front from Wisconsin to Texas. One supercell west of Joplin turned southeast, across the track of its neighbors.',
      source: 'WeatherBug, “The Joplin Tornado Set-up”',
    },
    survey: {
      text: 'About six miles of the 22-mile path lay inside Joplin, and the worst damage was there. Surveyors worked with wind and structural engineers before settling on EF5, with winds over 200 mph. It was southwest Missouri’s first on record.',
      source: 'National Weather Service, “Joplin Tornado - May 22nd, 2011”',
    },
  },
  'tornado-20130531-2303-ok': {
    setup: {
      text: 'The strongest supercells formed where a dryline met a stalled front, then moved east into the Oklahoma City area. The same storms brought very large hail and one of the city’s worst flash floods.',
      source: STORM_EVENTS,
    },
    survey: {
      text: 'It grew to 2.6 miles wide, turned sharply and changed speed from over 50 mph to under 10. A mobile radar measured at least 295 mph in small vortices within it, but those struck no buildings, so the damage rates only EF3. All eight who died were in vehicles, three storm researchers among them.',
      source: STORM_EVENTS,
    },
  },
  'tornado-20110427-2143-al': {
    setup: {
      text: 'Strong southerly winds fed moist air into Alabama ahead of a cold front that ran from Texas to the Ohio Valley. A squall line had already brought tornadoes early that morning. This tornado’s supercell lasted over seven hours, from Mississippi to North Carolina.',
      source: `NWS Huntsville, “April 27th 2011 Severe Weather Setup”; ${STORM_EVENTS}`,
    },
    survey: {
      text: 'Surveyors estimated 190 mph in Tuscaloosa, where it destroyed the county’s emergency operations center and many homes in Cedar Crest, and again at Concord. It swept homes from their foundations in Pleasant Grove, and lifted northeast of downtown Birmingham.',
      source: STORM_EVENTS,
    },
  },
  'tornado-20211211-0254-tn': {
    setup: {
      text: 'A strong trough approached on a day of record December warmth: Memphis reached 80°F. By evening CAPE was 1,500 to 2,000 J/kg under 70 kt of shear, ample for separate supercells ahead of the cold front.',
      source: STORM_EVENTS,
    },
    survey: {
      text: 'This was the second long-track EF4 from one supercell. It struck Cayce and then Mayfield, where it demolished a candle factory and did EF4 damage to a nursing home. The highest wind estimate, 190 mph, came from a house in the Bremen area.',
      source: STORM_EVENTS,
    },
  },
  'tornado-20250621-0404-nd': {
    setup: {
      text: 'Supercells formed over southeast North Dakota in the evening, ahead of a larger complex of storms. That complex followed them across the region as a derecho.',
      source: STORM_EVENTS,
    },
    survey: {
      text: 'It derailed 33 rail cars, 19 of them full grain hoppers, and threw an empty tanker about 475 feet. Engineering analysis of that wreck gave the EF5 rating, with official winds of over 210 mph.',
      source: STORM_EVENTS,
    },
  },
  'tornado-20110427-2005-al': {
    setup: {
      text: 'North Alabama had two squall lines that morning before the supercells came. Their rain and cloud left a temperature boundary, along which cloud bases were lower and helicity higher. Supercells that met it tended to leave long damage paths.',
      source:
        'Latimer and others, AMS Annual Meeting, 2013; Sherrer, University of Alabama in Huntsville thesis, 2014',
    },
    survey: {
      text: 'It reached EF5 on the approach to Hackleburg, with winds up to 210 mph. In Phil Campbell it leveled block homes and tore up pavement, pieces of which were found a third of a mile away. It crossed six Alabama counties and ended in Tennessee.',
      source: STORM_EVENTS,
    },
  },
  'tornado-20230325-0057-ms': {
    setup: {
      text: 'A potent trough moved east from the western states, with fast winds aloft between it and high pressure over the Southeast. The Storm Prediction Center had raised its outlook to moderate risk the day before.',
      source: 'Wikipedia, “2023 Rolling Fork–Silver City tornado”',
    },
    survey: {
      text: 'It demolished every building on Pinkins Road, on the edge of Rolling Fork, and strengthened to EF4 again as it entered downtown. It felled a working water tower, unroofed the post office and took the cupola off the courthouse.',
      source: STORM_EVENTS,
    },
  },
  'tornado-20220305-2226-ia': {
    setup: {
      text: 'Temperatures in the 60s and dew points near 60°F were enough in early March, with a cold front for lift and backing winds at the surface. Thirteen tornadoes struck Iowa that day.',
      source: 'KWWL, “A look back at the March 5th severe weather event”',
    },
    survey: {
      text: 'It widened into a wedge over Pammel State Park and peaked along Carver Road, where six people died and a house was swept off its foundation. It passed just southeast of Winterset, then along the edge of Norwalk toward Des Moines.',
      source: STORM_EVENTS,
    },
  },
};
