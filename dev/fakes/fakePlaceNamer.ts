// SCAFFOLD
import type { PlaceNamer } from '../../src/core/places/placeNamer';
import type { FakeDependencies } from './fakeDependencies';

export type FakePlaceNamer = PlaceNamer;

export function createFakePlaceNamer(_dependencies: FakeDependencies): FakePlaceNamer {
  return {} as FakePlaceNamer;
}
