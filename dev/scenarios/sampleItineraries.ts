import { addDays } from '../../src/core/time/days';
import type { Itinerary, ScriptedEntry, ScriptedPlace, ScriptedStop } from './itinerary';

const HOME_TIME_ZONE = 'Europe/Lisbon';

function createPlace(
  name: string,
  [latitude, longitude]: [number, number],
  [city, isoCountryCode] = ['Porto', 'PT'],
): ScriptedPlace {
  return { name, city, isoCountryCode, coordinate: { latitude, longitude } };
}

const HOME = createPlace('Home', [41.1532, -8.6238]);
const GARDENS = createPlace('Crystal Palace Gardens', [41.1478, -8.6262]);
const MUSEUM = createPlace('Photography Museum', [41.1449, -8.6162]);
const MARKET = createPlace('Bolhão Food Market', [41.1493, -8.6071]);
const HARBOUR_CAFE = createPlace('Harbour Café', [41.1407, -8.6118]);

/** Four stops. It ends at 14:32, during the last one. */
export function createScriptedDay(day: string): Itinerary {
  const stops: ScriptedStop[] = [
    { place: HOME, arrival: '00:00', departure: '09:10' },
    {
      place: GARDENS,
      arrival: '09:19',
      departure: '10:55',
      entries: [
        {
          time: '09:40',
          text: 'The dog met the peacocks for the first time and had opinions.',
          photos: ['dog', 'flowers'],
        },
      ],
    },
    {
      place: MUSEUM,
      arrival: '11:08',
      departure: '13:41',
      entries: [
        {
          time: '12:15',
          text: 'An old prison full of cameras. The top floor is worth the stairs.',
          tags: ['museum'],
        },
      ],
    },
    {
      place: HARBOUR_CAFE,
      arrival: '13:50',
      departure: '14:32',
      entries: [
        {
          time: '13:58',
          text: 'Window seat. Custard tarts straight from the oven, and rain on the tram lines.',
          tags: ['lunch', 'summer'],
          photos: ['coffee', 'pastries'],
        },
        { time: '14:10', voiceSeconds: 42 },
      ],
    },
  ];
  return { day, timeZone: HOME_TIME_ZONE, stops };
}

function createMarketDay(day: string, marketEntries: ScriptedEntry[] = []): Itinerary {
  const stops: ScriptedStop[] = [
    { place: HOME, arrival: '00:00', departure: '10:05' },
    { place: MARKET, arrival: '10:24', departure: '12:30', entries: marketEntries },
    { place: HARBOUR_CAFE, arrival: '12:44', departure: '17:20' },
    { place: HOME, arrival: '17:44', departure: '23:59' },
  ];
  return { day, timeZone: HOME_TIME_ZONE, stops };
}

const ALL_ENTRY_TYPES: ScriptedEntry[] = [
  { time: '10:31', text: 'Street food on the upper gallery. Best sardines yet.', tags: ['lunch'] },
  { time: '10:48', photos: ['flowers', 'pastries', 'town'] },
  { time: '11:05', voiceSeconds: 18 },
  { time: '11:30', video: 'town' },
  { time: '12:10', fileName: 'Cooking class ticket.pdf' },
];

interface Trip {
  daysAgo: number;
  timeZone: string;
  places: [ScriptedPlace, ScriptedPlace];
  entry: Omit<ScriptedEntry, 'time'>;
}

function createTrip(
  daysAgo: number,
  [timeZone, city, isoCountryCode]: [string, string, string],
  [firstName, secondName]: [string, string],
  [latitude, longitude]: [number, number],
  entry: Trip['entry'],
): Trip {
  const places: Trip['places'] = [
    createPlace(firstName, [latitude, longitude], [city, isoCountryCode]),
    createPlace(secondName, [latitude + 0.005, longitude + 0.006], [city, isoCountryCode]),
  ];
  return { daysAgo, timeZone, places, entry };
}

/** Oldest first. Two trips fall on the same date as the scripted day, leap days permitting. */
const TRIPS: Trip[] = [
  createTrip(
    1650,
    ['Europe/Oslo', 'Oslo', 'NO'],
    ['Opera House', 'Grønland Square'],
    [59.9075, 10.7531],
    { text: 'Dark by half past three. Walked on the roof anyway.', tags: ['winter'] },
  ),
  createTrip(1380, ['Europe/Athens', 'Athens', 'GR'], ['Acropolis', 'Plaka'], [37.9715, 23.7257], {
    photos: ['sunset'],
  }),
  createTrip(
    1095,
    ['Europe/Rome', 'Selva', 'IT'],
    ['Rifugio Sassolungo', 'Sella Pass'],
    [46.5183, 11.7239],
    {
      text: 'Carried all our food up to the hut and forgot the salt.',
      tags: ['hiking'],
      photos: ['mountains'],
    },
  ),
  createTrip(
    820,
    ['Europe/Paris', 'Paris', 'FR'],
    ['Luxembourg Gardens', 'Shakespeare and Company'],
    [48.8462, 2.3372],
    { photos: ['flowers', 'coffee'] },
  ),
  createTrip(
    610,
    ['Europe/Helsinki', 'Helsinki', 'FI'],
    ['Esplanade Park', 'Senate Square'],
    [60.1675, 24.9476],
    { text: 'Cardamom buns on a bench, guarded from the gulls.', tags: ['lunch'] },
  ),
  createTrip(
    365,
    ['Europe/Lisbon', 'Nazaré', 'PT'],
    ['Praia do Norte', 'Pine forest trail'],
    [39.6103, -9.0846],
    {
      text: 'No giant waves in summer, only wind and a very long beach.',
      tags: ['summer'],
      photos: ['beach', 'sunset'],
    },
  ),
  createTrip(
    200,
    ['Europe/London', 'London', 'GB'],
    ['Borough Market', 'The Monument'],
    [51.5055, -0.091],
    { photos: ['pastries'] },
  ),
  createTrip(
    20,
    ['Europe/Madrid', 'Madrid', 'ES'],
    ['Retiro Park', 'Goya Street'],
    [40.4153, -3.6845],
    { text: 'Rowed in circles for an hour.', photos: ['flowers'] },
  ),
];

/** The days before `day` in the sample journal, oldest first. */
export function createSampleHistory(day: string): Itinerary[] {
  const tripDays = TRIPS.map(({ daysAgo, timeZone, places, entry }) => ({
    day: addDays(day, -daysAgo),
    timeZone,
    stops: [
      {
        place: places[0],
        arrival: '11:20',
        departure: '14:05',
        entries: [{ ...entry, time: '12:30' }],
      },
      { place: places[1], arrival: '14:16', departure: '16:40' },
    ],
  }));
  return [
    ...tripDays,
    createMarketDay(addDays(day, -2)),
    createMarketDay(addDays(day, -1), ALL_ENTRY_TYPES),
  ];
}
