import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';
import { METERS_PER_DEGREE, type Coordinate } from '../../src/core/geo/coordinate';

type Tags = Record<string, string>;

/** One position is a node; more are a way, which is closed if it ends at its first position. */
interface OsmObject {
  tags: Tags;
  positions: Coordinate[];
}

/** In Sweden, where a projected unit is half a metre, so a missing scale factor fails a test. */
const ORIGIN = { latitude: 60, longitude: 15 };

/** The coordinate at an offset from the fixture's origin. */
export function getPosition(eastMeters: number, northMeters: number): Coordinate {
  const latitude = ORIGIN.latitude + northMeters / METERS_PER_DEGREE;
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos((ORIGIN.latitude * Math.PI) / 180);
  return { latitude, longitude: ORIGIN.longitude + eastMeters / metersPerLongitudeDegree };
}

export function createNode(eastMeters: number, northMeters: number, tags: Tags): OsmObject {
  return { tags, positions: [getPosition(eastMeters, northMeters)] };
}

/** A square with the given centre. */
export function createSquare(
  eastMeters: number,
  northMeters: number,
  sideMeters: number,
  tags: Tags,
): OsmObject {
  const getCorner = (eastSign: number, northSign: number): Coordinate =>
    getPosition(
      eastMeters + (eastSign * sideMeters) / 2,
      northMeters + (northSign * sideMeters) / 2,
    );
  const first = getCorner(-1, -1);
  return { tags, positions: [first, getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1), first] };
}

function formatTags(tags: Tags): string {
  const escapeXml = (text: string): string =>
    text.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escapeXml(value)}"/>`)
    .join('');
}

/** Writes an OSM XML file and returns its path. Separate extracts need separate ID ranges. */
export function writeExtract(objects: OsmObject[], firstId = 1): string {
  const nodes: string[] = [];
  const ways: string[] = [];
  const addNode = ({ latitude, longitude }: Coordinate, tags: Tags): number => {
    const id = firstId + nodes.length;
    const position = `lat="${latitude.toFixed(7)}" lon="${longitude.toFixed(7)}"`;
    nodes.push(`<node id="${id}" ${position}>${formatTags(tags)}</node>`);
    return id;
  };

  for (const { tags, positions } of objects) {
    const nodeTags = positions.length === 1 ? tags : {};
    const ids = new Map([...new Set(positions)].map((point) => [point, addNode(point, nodeTags)]));
    if (positions.length === 1) continue;
    const references = positions.map((point) => `<nd ref="${ids.get(point)}"/>`).join('');
    ways.push(`<way id="${firstId + ways.length}">${references}${formatTags(tags)}</way>`);
  }

  const path = join(createTemporaryDirectory(), 'extract.osm');
  writeFileSync(path, ['<osm version="0.6">', ...nodes, ...ways, '</osm>'].join('\n'));
  return path;
}
