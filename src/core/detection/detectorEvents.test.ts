import { B_METERS, detectRanges, detectStops, HOUR } from '../../../test/support/detection';
import { COORDINATE_A } from '../../../test/support/factories';
import { createMarker, createPoint, createStay, toEpochMs } from '../../../test/support/traces';
import { getDistanceMeters } from '../geo/coordinate';
import type { Coverage, Observation } from './observation';

function createConfiguration(minute: number, coverage: Coverage, stopMinutes = 5): Observation {
  return { kind: 'configuration', recordedAtMs: toEpochMs(minute), coverage, stopMinutes };
}

describe('visits and region exits', () => {
  const visit = [createMarker('visit_arrival', 0), createMarker('visit_departure', 40)];

  test('a visit is placed at its coordinate and not at a coarse fix during it', () => {
    const [stop] = detectStops([visit[0]!, createPoint(2, 80, 65)], { nowMinute: 60 });

    expect(getDistanceMeters(stop!.coordinate, COORDINATE_A)).toBeLessThan(1);
  });

  test('a visit departure places a stop that had only a fix from the approach', () => {
    const [stop] = detectStops([createPoint(0, 80, 65), visit[1]!]);

    expect(getDistanceMeters(stop!.coordinate, COORDINATE_A)).toBeLessThan(1);
  });

  test('a visit that times out without later evidence lasts 15 minutes', () => {
    expect(detectRanges([visit[0]!, createPoint(13 * HOUR, B_METERS)])).toEqual([[0, 15]]);
  });

  test('a visit two hours before a flight of 3,000 km is a stop', () => {
    expect(detectRanges([visit[0]!, createPoint(6.5 * HOUR, 3_000_000)])).toEqual([[0, 53]]);
  });

  test('a visit departure overrides the estimate from the next point', () => {
    expect(detectRanges([...visit, createPoint(55, 700)])).toEqual([[0, 40]]);
  });

  test('a single distant point during a visit is an outlier', () => {
    expect(detectRanges([visit[0]!, createPoint(3, 400), visit[1]!])).toEqual([[0, 40]]);
  });

  test('two visits at one position with hours between them are two stops', () => {
    const secondVisit = [createMarker('visit_arrival', 200), createMarker('visit_departure', 230)];
    expect(detectRanges([...visit, ...secondVisit])).toEqual([
      [0, 40],
      [200, 230],
    ]);
  });

  test('a region exit that a fix contradicts does not close the stop', () => {
    const falseExit = [createMarker('region_exit', 30), createPoint(30.1, 20)];
    expect(detectRanges([createPoint(0), ...falseExit])).toEqual([[0, null]]);
  });

  test('a region exit that is reported after a flight does not extend the stop', () => {
    const landing = [createMarker('region_exit', 200), createPoint(200, 1_200_000)];
    expect(detectRanges([...createStay(0, 40), ...landing])).toEqual([[0, 40]]);
  });

  test('a walk that is reported only by late region exits is no stop', () => {
    const walk = [1, 2, 3, 4].flatMap((index) => [
      createMarker('region_exit', index * 8, (index - 1) * 650),
      createPoint(index * 8, index * 650),
    ]);
    expect(detectRanges([createPoint(0), ...walk])).toEqual([]);
  });
});

describe('without background recording', () => {
  test('opening the app at one position at 08:00 and at 20:00 is no 12-hour stop', () => {
    const points = [createPoint(0), createPoint(12 * HOUR - 1)];
    expect(detectRanges(points, { coverage: 'foreground' })).toEqual([]);
  });

  test('points while the app is open form a stop that ends at the last one', () => {
    const options = { coverage: 'foreground', nowMinute: 60 } as const;
    expect(detectRanges(createStay(0, 10, 0, 2), options)).toEqual([[0, 10]]);
  });

  test('turning recording off closes the open stop at that moment', () => {
    expect(detectRanges([createPoint(0), createConfiguration(90, 'off')])).toEqual([[0, 90]]);
  });

  test('a period with recording off is not bridged', () => {
    const observations = [
      createPoint(0),
      createConfiguration(30, 'off'),
      createConfiguration(200, 'background'),
    ];
    expect(detectRanges([...observations, ...createStay(200, 210)])).toEqual([
      [0, 30],
      [200, null],
    ]);
  });
});

describe('a change of the stop threshold', () => {
  test('a higher threshold keeps the current stop', () => {
    expect(detectRanges([...createStay(0, 10), createConfiguration(10, 'background', 30)])).toEqual(
      [[0, null]],
    );
  });

  test('a higher threshold applies to the next stop', () => {
    const observations = [
      createConfiguration(0, 'background', 30),
      ...createStay(1, 20),
      createPoint(21, 600),
    ];
    expect(detectRanges(observations)).toEqual([]);
  });

  test('a lower threshold applies to the current position', () => {
    expect(detectRanges([...createStay(0, 3), createConfiguration(3, 'background', 3)])).toEqual([
      [0, null],
    ]);
  });
});
