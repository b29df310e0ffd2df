export interface Credit {
  title: string;
  description: string;
  links: { label: string; url: string }[];
}

export const PLACE_NAME_ATTRIBUTION =
  'Place names © OpenStreetMap contributors. City names from GeoNames.';

export const DATA_CREDITS: Credit[] = [
  {
    title: 'OpenStreetMap',
    description:
      'Place names © OpenStreetMap contributors, available under the Open Database License (ODbL).',
    links: [
      { label: 'openstreetmap.org/copyright', url: 'https://www.openstreetmap.org/copyright' },
    ],
  },
  {
    title: 'GeoNames',
    description: 'City names from GeoNames, licensed under CC\u00a0BY\u00a04.0.',
    links: [
      { label: 'geonames.org', url: 'https://www.geonames.org' },
      { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
    ],
  },
  {
    title: 'Natural Earth',
    description:
      'Country boundaries from Natural Earth, in the public domain, as packaged by Visionscarto under the BSD 3-Clause licence.',
    links: [{ label: 'naturalearthdata.com', url: 'https://www.naturalearthdata.com' }],
  },
  {
    title: 'Unicode CLDR',
    description: 'Country names © Unicode, Inc., under the Unicode License v3.',
    links: [{ label: 'unicode.org/license.txt', url: 'https://www.unicode.org/license.txt' }],
  },
  {
    title: 'Time zones',
    description:
      'Rules from the IANA Time Zone Database, in the public domain. Boundaries from Timezone Boundary Builder, © OpenStreetMap contributors (ODbL).',
    links: [{ label: 'iana.org/time-zones', url: 'https://www.iana.org/time-zones' }],
  },
];

/** Native components that come without an npm package, so licences.json does not list them. */
export const COMPONENT_CREDITS: Credit[] = [
  { title: 'SQLite', description: 'The journal’s database, in the public domain.', links: [] },
  { title: 'Hermes', description: '© Meta Platforms, Inc., under the MIT licence.', links: [] },
  {
    title: 'Zip archives',
    description:
      'ZipArchive on iPhone, under the MIT licence. Zip4j on Android, under the Apache License 2.0.',
    links: [],
  },
  {
    title: 'Mediabunny',
    description: 'Packages voice notes. Used unchanged, under the Mozilla Public License 2.0.',
    links: [{ label: 'Source code', url: 'https://github.com/Vanilagy/mediabunny' }],
  },
  {
    title: 'Maps and photo labels',
    description:
      'Apple Maps and Vision on iPhone. Google Maps and ML Kit on Android. Their makers’ terms apply.',
    links: [],
  },
];

export const FONT_CREDITS: Credit[] = [
  {
    title: 'Newsreader',
    description: '© The Newsreader Project Authors, under the SIL Open Font License 1.1.',
    links: [],
  },
  {
    title: 'Inter',
    description: '© The Inter Project Authors, under the SIL Open Font License 1.1.',
    links: [],
  },
];
