import type { PointTable } from '../database/tables/tracking';

export const GPX_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Private Location Journal" xmlns="http://www.topografix.com/GPX/1/1" xmlns:journal="urn:private-location-journal:gpx:1">
`;
export const GPX_FOOTER = '</gpx>\n';

/** About one centimetre. */
const COORDINATE_DECIMALS = 7;

/** Everything outside the `Char` production of XML 1.0, including unpaired surrogates. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** A parser turns a literal carriage return into a line feed. */
const XML_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\r': '&#13;',
};

export interface Waypoint {
  lat: number;
  lon: number;
  arrivedAtMs: number;
  departedAtMs: number | null;
  timeZone: string;
  displayName: string;
  placeName: string | null;
}

function escapeText(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/[&<>\r]/g, (character) => XML_ESCAPES[character] ?? character);
}

function formatPosition(lat: number, lon: number): string {
  // `toFixed` never uses an exponent here. The schema's longitude range excludes 180.
  const longitude = lon.toFixed(COORDINATE_DECIMALS);
  const sign = longitude.startsWith('180') ? '-' : '';
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${sign}${longitude}"`;
}

function formatTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function formatElement(name: string, text: string | null): string {
  return text === null ? '' : `<${name}>${escapeText(text)}</${name}>`;
}

export function formatWaypoint(waypoint: Waypoint): string {
  const departure = waypoint.departedAtMs === null ? null : formatTime(waypoint.departedAtMs);
  return [
    `  <wpt ${formatPosition(waypoint.lat, waypoint.lon)}>`,
    formatElement('time', formatTime(waypoint.arrivedAtMs)),
    formatElement('name', waypoint.displayName),
    '<extensions><journal:stop>',
    formatElement('journal:departure', departure),
    formatElement('journal:timeZone', waypoint.timeZone),
    formatElement('journal:name', waypoint.placeName),
    '</journal:stop></extensions></wpt>\n',
  ].join('');
}

export function formatTrackPoint(point: Pick<PointTable, 'recorded_at' | 'lat' | 'lon'>): string {
  const time = formatTime(point.recorded_at);
  return `      <trkpt ${formatPosition(point.lat, point.lon)}><time>${time}</time></trkpt>\n`;
}
