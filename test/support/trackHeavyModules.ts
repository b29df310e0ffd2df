/** Records which of the large modules have been evaluated. Import it before the code under test. */

const mockEvaluatedNames = new Set<string>();

function mockTrack(name: string, modulePath: string) {
  mockEvaluatedNames.add(name);
  return jest.requireActual(modulePath);
}

jest.mock('moment-timezone', () => mockTrack('time zone rules', 'moment-timezone'));
jest.mock('@photostructure/tz-lookup', () =>
  mockTrack('time zone map', '@photostructure/tz-lookup'),
);
jest.mock('../../src/core/geo/countries.json', () =>
  mockTrack('country boundaries', '../../src/core/geo/countries.json'),
);
jest.mock('../../src/core/import/history/scanHistoryFiles', () =>
  mockTrack('history importer', '../../src/core/import/history/scanHistoryFiles'),
);
jest.mock('@streamparser/json', () => mockTrack('JSON parser', '@streamparser/json'));
jest.mock('mediabunny', () => mockTrack('audio remuxer', 'mediabunny'));
jest.mock('htmlparser2', () => mockTrack('XML parser', 'htmlparser2'));
jest.mock('../../src/core/import/photos/scanPhotos', () =>
  mockTrack('photo importer', '../../src/core/import/photos/scanPhotos'),
);

export function listEvaluatedHeavyModules(): string[] {
  return [...mockEvaluatedNames];
}

/** Call it after a set-up that ran in another module registry. */
export function clearEvaluatedHeavyModules(): void {
  mockEvaluatedNames.clear();
}
