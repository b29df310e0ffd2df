import { toMercatorY } from '../../../src/core/geo/mercator';
import {
  getFrameCentre,
  getWorldSize,
  toSvgPath,
  type Camera,
  type Frame,
  type Point,
} from './camera';

/** SVG path data of an invented town. The same area always gets the same streets. */
export type StreetPattern = Record<
  'buildings' | 'parks' | 'ponds' | 'footpaths' | 'streets' | 'avenues' | 'crossAvenues' | 'river',
  string
> & {
  /** Typical width of a block on screen. */
  blockSize: number;
};

/** Blocks are 2 ** -level of the world wide: about 115 m in Porto at the highest level. */
const MAX_LEVEL = 18;
const MIN_BLOCK_SIZE = 30;
const GRID_COSINE = Math.cos(0.16);
const GRID_SINE = Math.sin(0.16);
const AVENUE_INTERVAL = 5;
const BOULEVARD_INTERVAL = 13;
/** Rivers run west to east, in Web Mercator units. One passes south of the sample journal's stops. */
const RIVER_Y = toMercatorY(41.1376);
const RIVER_INTERVAL = 0.0008;
const RIVER_BEND_LENGTH = 0.000014;
export const RIVER_WIDTH = 0.0000052;

/** Returns a repeatable value from 0 to 1. */
function hashCell(column: number, row: number, salt: number): number {
  let hash =
    Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ Math.imul(salt, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Varies the width of each column or row. `position` can be fractional. */
function stretchAxis(position: number, salt: number): number {
  const index = Math.floor(position);
  const start = hashCell(index, 0, salt);
  return position + 0.36 * (start + (position - index) * (hashCell(index + 1, 0, salt) - start));
}

function isPark(column: number, row: number): boolean {
  const isLargePark = hashCell(Math.floor(column / 2), Math.floor(row / 2), 3) < 0.085;
  return isLargePark || hashCell(column, row, 4) < 0.045;
}

function traceRiver(camera: Camera, frame: Frame): string {
  const worldSize = getWorldSize(camera);
  const centre = getFrameCentre(frame);
  const riverY = RIVER_Y + Math.round((camera.y - RIVER_Y) / RIVER_INTERVAL) * RIVER_INTERVAL;
  const points = Array.from({ length: 81 }, (_, index) => {
    const x = (index / 40 - 0.5) * frame.width;
    const phase = (camera.x + (x - centre.x) / worldSize) / RIVER_BEND_LENGTH;
    const bend = (Math.sin(phase) + 0.3 * Math.sin(2.3 * phase)) * RIVER_WIDTH;
    return { x, y: centre.y + (riverY - bend - camera.y) * worldSize };
  });
  return toSvgPath(points);
}

export function generateStreetPattern(camera: Camera, frame: Frame): StreetPattern {
  const level = Math.min(MAX_LEVEL, Math.floor(Math.log2(getWorldSize(camera) / MIN_BLOCK_SIZE)));
  const blockSize = getWorldSize(camera) / 2 ** level;
  const centre = getFrameCentre(frame);
  const centreColumn = (camera.x * GRID_COSINE - camera.y * GRID_SINE) * 2 ** level;
  const centreRow = (camera.x * GRID_SINE + camera.y * GRID_COSINE) * 2 ** level;

  function toScreen(column: number, row: number): Point {
    const u = stretchAxis(column, 1) + 0.45 * Math.sin(row * 0.21 + column * 0.06) - centreColumn;
    const v = stretchAxis(row, 2) + 0.4 * Math.sin(column * 0.24 - row * 0.05) - centreRow;
    return {
      x: centre.x + (u * GRID_COSINE + v * GRID_SINE) * blockSize,
      y: centre.y + (v * GRID_COSINE - u * GRID_SINE) * blockSize,
    };
  }

  const pattern = {
    buildings: '',
    parks: '',
    ponds: '',
    footpaths: '',
    streets: '',
    avenues: '',
    crossAvenues: '',
    river: traceRiver(camera, frame),
    blockSize,
  };

  function drawBlock(column: number, row: number): void {
    const random = (salt: number): number => hashCell(column, row, salt);
    const at = (u: number, v: number): Point => toScreen(column + u, row + v);
    const drawBox = (left: number, top: number, right: number, bottom: number): string =>
      `${toSvgPath([at(left, top), at(right, top), at(right, bottom), at(left, bottom)])}Z`;

    const isGreen = isPark(column, row);
    if (isGreen) {
      pattern.parks += drawBox(0, 0, 1, 1);
      const bend = at(0.2 + 0.6 * random(5), 0.2 + 0.6 * random(6));
      pattern.footpaths += `${toSvgPath([at(0, 0)])}Q${bend.x} ${bend.y} ${toSvgPath([at(1, 1)]).slice(1)}`;
      if (random(7) < 0.2) pattern.ponds += drawBox(0.68, 0.25, 0.75, 0.34);
      else pattern.footpaths += toSvgPath([at(1, 0.2), bend, at(0, 0.8)]);
    } else if (random(8) < 0.4) {
      // Subpaths inside another are holes under the even-odd rule: here a courtyard.
      const [left, top] = [0.26 + 0.14 * random(9), 0.26 + 0.14 * random(10)];
      pattern.buildings += drawBox(0.11, 0.11, 0.89, 0.89);
      pattern.buildings += drawBox(left, top, left + 0.2 + 0.15 * random(11), 0.72);
    } else if (random(8) < 0.95) {
      const [middle, left, right] = [9, 10, 11].map((salt) => 0.32 + 0.36 * random(salt)) as [
        number,
        number,
        number,
      ];
      pattern.buildings += drawBox(0.11, 0.11, middle - 0.03, left - 0.03);
      pattern.buildings += drawBox(0.11, left + 0.03, middle - 0.03 - 0.1 * random(12), 0.89);
      pattern.buildings += drawBox(middle + 0.03, right + 0.03, 0.89, 0.89);
      if (random(13) < 0.75) pattern.buildings += drawBox(middle + 0.03, 0.11, 0.89, right - 0.03);
    }

    const westEdge = toSvgPath([at(0, 0), at(0, 1)]);
    if (column % AVENUE_INTERVAL === 0) pattern.crossAvenues += westEdge;
    else if (random(14) < 0.86 && !(isGreen && isPark(column - 1, row)))
      pattern.streets += westEdge;

    const northEdge = toSvgPath([at(0, 0), at(1, 0)]);
    if (row % (AVENUE_INTERVAL + 1) === 0) pattern.avenues += northEdge;
    else if (random(15) < 0.8 && !(isGreen && isPark(column, row - 1)))
      pattern.streets += northEdge;

    if ((column + row) % BOULEVARD_INTERVAL === 0)
      pattern.avenues += toSvgPath([at(1, 0), at(0, 1)]);
  }

  const margin = 2 * blockSize;
  const radius = Math.ceil(Math.max(frame.width, frame.height) / blockSize) + 3;
  for (let column = Math.floor(centreColumn) - radius; column < centreColumn + radius; column++) {
    for (let row = Math.floor(centreRow) - radius; row < centreRow + radius; row++) {
      const { x, y } = toScreen(column, row);
      const isVisible =
        x > -margin && x < frame.width + margin && y > -margin && y < frame.height + margin;
      if (isVisible) drawBlock(column, row);
    }
  }
  return pattern;
}
