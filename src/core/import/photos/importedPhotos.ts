import type { Db } from '../../database/database';
import { getDistanceMeters } from '../../geo/coordinate';
import type { TimeSlicer } from '../../storage/job';
import type { LocatedPhoto } from './scanPhotos';

const KEY_PAGE_SIZE = 500;
/** Covers the rounding of a key, and of a coordinate that passed through EXIF. */
const SAME_POSITION_METERS = 20;

type PhotoIdentity = Pick<LocatedPhoto, 'id' | 'takenAtMs' | 'coordinate'>;

/** The photos of earlier imports, read from their `import_key`. */
export interface ImportedPhotos {
  byAssetId: Map<string, PhotoIdentity[]>;
  bySecond: Map<number, PhotoIdentity[]>;
}

/** `<capture time in ms> <latitude> <longitude> <asset id>`. Backups hold it, so it must not change. */
export function toImportKey({ id, takenAtMs, coordinate }: PhotoIdentity): string {
  return `${takenAtMs} ${coordinate.latitude.toFixed(4)} ${coordinate.longitude.toFixed(4)} ${id}`;
}

function parseImportKey(key: string): PhotoIdentity {
  const [takenAtMs, latitude, longitude, ...idParts] = key.split(' ');
  return {
    id: idParts.join(' '),
    takenAtMs: Number(takenAtMs),
    coordinate: { latitude: Number(latitude), longitude: Number(longitude) },
  };
}

function getSecond(photo: PhotoIdentity): number {
  return Math.floor(photo.takenAtMs / 1000);
}

function appendToMap<Key>(map: Map<Key, PhotoIdentity[]>, key: Key, photo: PhotoIdentity): void {
  const photos = map.get(key);
  if (photos === undefined) map.set(key, [photo]);
  else photos.push(photo);
}

export async function loadImportedPhotos(db: Db, yieldIfDue: TimeSlicer): Promise<ImportedPhotos> {
  const imported: ImportedPhotos = { byAssetId: new Map(), bySecond: new Map() };
  for (let afterKey: string | undefined = ''; afterKey !== undefined;) {
    const rows: { import_key: string }[] = await db
      .selectFrom('entries')
      .select('import_key')
      .where('import_key', '>', afterKey)
      .orderBy('import_key')
      .limit(KEY_PAGE_SIZE)
      .$narrowType<{ import_key: string }>()
      .execute();
    for (const row of rows) {
      const photo = parseImportKey(row.import_key);
      appendToMap(imported.byAssetId, photo.id, photo);
      appendToMap(imported.bySecond, getSecond(photo), photo);
    }
    afterKey = rows.at(-1)?.import_key;
    await yieldIfDue();
  }
  return imported;
}

type MatchRule = (photo: PhotoIdentity, imported: ImportedPhotos) => PhotoIdentity[];

/** Android identifiers are row numbers, which another phone uses for other photos. */
const matchByAssetId: MatchRule = (photo, { byAssetId }) =>
  (byAssetId.get(photo.id) ?? []).filter(
    (other) => !/^\d+$/.test(photo.id) || getSecond(other) === getSecond(photo),
  );

/** A transfer between phones can drop the fraction of a second. */
const matchBySecond: MatchRule = (photo, { bySecond }) =>
  (bySecond.get(getSecond(photo)) ?? []).filter(
    (other) => getDistanceMeters(other.coordinate, photo.coordinate) <= SAME_POSITION_METERS,
  );

const matchByMillisecond: MatchRule = (photo, imported) =>
  matchBySecond(photo, imported).filter((other) => other.takenAtMs === photo.takenAtMs);

/**
 * Returns the photos that the journal does not have. An imported photo matches at most one, the
 * most exact rule first, because the photos of a burst share their second and their position.
 */
export async function removeDuplicates(
  photos: readonly LocatedPhoto[],
  imported: ImportedPhotos,
  yieldIfDue: TimeSlicer,
): Promise<readonly LocatedPhoto[]> {
  const matchedPhotos = new Set<PhotoIdentity>();
  let newPhotos = photos;
  for (const listMatches of [matchByAssetId, matchByMillisecond, matchBySecond]) {
    const unmatchedPhotos: LocatedPhoto[] = [];
    for (const photo of newPhotos) {
      const match = listMatches(photo, imported).find((other) => !matchedPhotos.has(other));
      if (match === undefined) unmatchedPhotos.push(photo);
      else matchedPhotos.add(match);
      await yieldIfDue();
    }
    newPhotos = unmatchedPhotos;
  }
  return newPhotos;
}

/** `import-<encoded asset id>`, with the capture time appended if another photo has that name. */
export function getPhotoBaseName(photo: PhotoIdentity, imported: ImportedPhotos): string {
  const encodedId = photo.id.replace(
    /[^A-Za-z0-9-]/g,
    (character) => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const suffix = imported.byAssetId.has(photo.id) ? `-${photo.takenAtMs}` : '';
  return `import-${encodedId}${suffix}`;
}
