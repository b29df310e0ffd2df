import type { LocationPoint } from '../../src/core/detection/observation';

const EXPECTED_HEADER = 'recorded_at_ms,lat,lon,accuracy_m';

function parseLine(line: string, lineNumber: number): LocationPoint {
  const fields = line.split(',').map((field) => (field.trim() === '' ? null : Number(field)));
  const [recordedAtMs = null, latitude = null, longitude = null, accuracyMeters = null] = fields;
  const isNumeric = fields.every((field) => field === null || Number.isFinite(field));
  const hasRequiredFields = recordedAtMs !== null && latitude !== null && longitude !== null;
  if (fields.length !== 4 || !isNumeric || !hasRequiredFields) {
    throw new Error(`Line ${lineNumber} must have the numeric fields ${EXPECTED_HEADER}.`);
  }
  return { recordedAtMs, latitude, longitude, accuracyMeters };
}

/** Parses a `.points.csv` trace. `accuracy_m` may be empty. */
export function parsePointsCsv(text: string): LocationPoint[] {
  const [header, ...lines] = text.trim().split(/\r?\n/);
  if (header !== EXPECTED_HEADER) throw new Error(`Line 1 must be the header ${EXPECTED_HEADER}.`);
  return lines.map((line, index) => parseLine(line, index + 2));
}
