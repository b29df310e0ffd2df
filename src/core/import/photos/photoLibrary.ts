import type { Coordinate } from '../../geo/coordinate';
import type { TimeInterval } from '../../time/days';

/** With `limited` access the library holds only the photos that the user selected. */
export type PhotoAccess = 'full' | 'limited' | 'denied';

export interface PhotoAsset {
  /** Identifies the photo on this phone only. */
  id: string;
  /** Readable by `ImageProcessor` and by image views. */
  uri: string;
  /** 0 when the library does not know it. */
  takenAtMs: number;
  coordinate: Coordinate | null;
}

export interface PhotoQuery {
  /** Null lists every photo, including those without a capture time. */
  interval: TimeInterval | null;
  /** The `nextCursor` of the previous page. */
  cursor: string | null;
}

export interface PhotoPage {
  assets: PhotoAsset[];
  /** The number of photos on all pages. */
  totalCount: number;
  nextCursor: string | null;
}

export class PhotoLocationsWithheldError extends Error {
  constructor() {
    super('The OS refused to read the locations of photos.');
  }
}

export interface PhotoLibrary {
  /** Prompts only if there is no access yet and the OS still allows a prompt. */
  requestAccess(): Promise<PhotoAccess>;
  /**
   * Lists photos by ascending capture time, and downloads none. A photo can be on two pages when
   * the library changes. Can reject with `PhotoLocationsWithheldError`.
   */
  listPhotos(query: PhotoQuery): Promise<PhotoPage>;
  /** Opens the picker that extends limited access. iOS resolves before the user has chosen. */
  selectMorePhotos(): Promise<void>;
  /** Calls `listener` when photos are added, removed or selected. */
  subscribeToChanges(listener: () => void): () => void;
}
