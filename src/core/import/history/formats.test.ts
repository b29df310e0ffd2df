import { importAndRead, readHistoryFixture } from '../../../../test/support/historyImport';

function importFixture(fileName: string) {
  return importAndRead(readHistoryFixture(fileName));
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['records.json', 'google_records', 6, 2],
  ['records-legacy.json', 'google_records', 4, 0],
  ['semantic.json', 'google_semantic', 2, 1],
  ['android.json', 'google_android', 4, 0],
  ['ios.json', 'google_ios', 4, 1],
  ['track.gpx', 'gpx', 4, 3],
  ['waypoints.gpx', 'gpx', 1, 0],
])(
  '%s is %s with %i points and %i skipped records',
  async (name, format, pointCount, skippedCount) => {
    const { file, points } = await importFixture(name);

    expect(file).toMatchObject({ format, outcome: 'complete', skippedCount });
    expect(points).toHaveLength(pointCount);
  },
);

test('an inaccurate record does not interrupt a detected stop', async () => {
  const { stops } = await importFixture('records.json');

  expect(stops).toMatchObject([
    {
      lat: expect.closeTo(60.17, 5),
      lon: expect.closeTo(24.94, 5),
      departure: expect.stringMatching(/T10:20/),
    },
  ]);
});

test('records in descending order give a stop on its local day', async () => {
  const { stops } = await importFixture('records-legacy.json');

  expect(stops).toMatchObject([
    { arrival: '2015-01-01T01:40:00.000Z', day: '2014-12-31', timeZone: 'America/Santiago' },
  ]);
});

test('points are filed under the local day of their coordinate', async () => {
  const { points } = await importFixture('records-legacy.json');

  expect(new Set(points.map((point) => point.day))).toEqual(new Set(['2014-12-31']));
});

test('semantic visits keep their stated coordinates, times and names', async () => {
  const { stops } = await importFixture('semantic.json');

  expect(stops).toMatchObject([
    { lat: 35.01, lon: 135.76, departure: '2019-04-01T03:00:00.125Z', name: 'Work' },
    { lat: 35.02, lon: 135.77, arrival: '2019-04-01T03:20:00.000Z', name: '見本 "},{" 🍜' },
    { lat: 35.03, lon: 135.78, name: null },
  ]);
});

test('an Android visit displaces the visit nested in it', async () => {
  const { stops } = await importFixture('android.json');

  expect(stops).toMatchObject([
    { lat: 52.37, name: 'Home' },
    { lat: 43.65, name: null },
  ]);
});

test('Android visits use the offset field, not the suffix', async () => {
  const { stops } = await importFixture('android.json');

  expect(stops).toMatchObject([
    { day: '2025-01-31', utcOffsetMinutes: 60 },
    { arrival: '2025-02-02T01:00:00.000Z', day: '2025-02-01', utcOffsetMinutes: -300 },
  ]);
});

test('an iOS visit displaces its level 1 copy', async () => {
  const { stops } = await importFixture('ios.json');

  expect(stops).toMatchObject([
    { lat: 27.7, name: 'Work', arrival: '2024-10-05T03:15:00.750Z', utcOffsetMinutes: 345 },
  ]);
});

test('iOS path times count from the start of their segment', async () => {
  const { points } = await importFixture('ios.json');

  const times = points.map((point) => new Date(point.recorded_at).toISOString().slice(11, 16));
  expect(times).toEqual(['05:00', '05:15', '05:20', '05:20']);
});

test('a GPX stop is detected across segments', async () => {
  const { stops } = await importFixture('track.gpx');

  expect(stops).toMatchObject([
    { arrival: '2022-06-01T07:00:00.000Z', departure: expect.stringMatching(/T07:20/) },
  ]);
});

test('a timed waypoint is a closed stop without duration', async () => {
  const { stops } = await importFixture('waypoints.gpx');

  const time = '2023-11-19T19:30:00.000Z';
  expect(stops).toMatchObject([
    { name: 'Tea & Crêpes', arrival: time, departure: time, day: '2023-11-20' },
  ]);
});

test('waypoints without a track are bookmarks', async () => {
  const text = readHistoryFixture('waypoints.gpx').replace(/<trk>.*<\/trk>/, '');

  const { file, stops } = await importAndRead(text);

  expect(file).toMatchObject({ outcome: 'empty', bookmarkCount: 1 });
  expect(stops).toEqual([]);
});

test('concatenated GPX documents are all read', async () => {
  const { file, points } = await importAndRead(
    readHistoryFixture('waypoints.gpx') + readHistoryFixture('track.gpx'),
  );

  expect(file.outcome).toBe('complete');
  expect(points).toHaveLength(5);
});

test('GPX is decoded in its declared encoding', async () => {
  const body = readHistoryFixture('waypoints.gpx').replace('&#234;', 'ê');

  const { stops } = await importAndRead(
    Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${body}`, 'latin1'),
  );

  expect(stops[0]?.name).toBe('Tea & Crêpes');
});

test('entities of a DTD are not expanded', async () => {
  const body = readHistoryFixture('waypoints.gpx').replace('Tea', '&custom;');

  const { stops } = await importAndRead(`<!DOCTYPE gpx [<!ENTITY custom "expanded">]>${body}`);

  expect(stops[0]?.name).toBe('&custom; & Crêpes');
});

describe.each<[string, (text: string) => string | Uint8Array]>([
  ['with a byte order mark', (text) => `\uFEFF${text}`],
  ['with CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['as UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
])('saved %s', (_description, save) => {
  test.each(['semantic.json', 'waypoints.gpx'])('%s gives the same rows', async (fileName) => {
    const text = readHistoryFixture(fileName);

    expect(await importAndRead(save(text))).toEqual(await importAndRead(text));
  });
});

test.each<[string, (text: string) => string | Uint8Array]>([
  ['minified', (text) => JSON.stringify(JSON.parse(text))],
  ['with its keys reversed', (text) => JSON.stringify(JSON.parse(text, reverseKeys), null, '\t')],
  ['as Windows-1252', (text) => Buffer.from(text, 'latin1')],
  [
    'with bare NaN values',
    (text) => text.replaceAll('"visit": {', '"visit": {"probability": NaN, '),
  ],
])('a Timeline file saved %s gives the same rows', async (_description, save) => {
  const text = readHistoryFixture('android.json');

  expect(await importAndRead(save(text))).toEqual(await importAndRead(text));
});

test.each([
  ['records.json', '"timestamp": "2021-03-06T10:05', 2],
  ['track.gpx', '</x:trkpt>\n    </x:trkseg>', 1],
])('%s that ends early keeps its complete records', async (fileName, endText, pointCount) => {
  const text = readHistoryFixture(fileName);

  const { file, points } = await importAndRead(text.slice(0, text.indexOf(endText)));

  expect(file.outcome).toBe('partial');
  expect(points).toHaveLength(pointCount);
});

test.each(['{"locations": []}', '[]', '<gpx/>'])('%s is empty', async (text) => {
  expect((await importAndRead(text)).file.outcome).toBe('empty');
});
