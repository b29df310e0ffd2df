import { COORDINATE_A } from '../../../test/support/factories';
import {
  createMarker,
  createPoint,
  createStay,
  toEpochMs,
  toMinuteRanges,
  toPosition,
} from '../../../test/support/traces';
import { getDistanceMeters, offsetCoordinate } from '../geo/coordinate';
import { applyObservation } from './detector';
import { createDetectorState } from './detectorState';
import { createImportDetector } from './importDetector';
import type { Coverage, Observation } from './observation';
import { listProvisionalStops } from './provisionalStops';

const HOUR = 60;
const DAY = 24 * HOUR;
const B_METERS = 2000;

interface Options {
  coverage?: Coverage;
  /** The default is the time of the last observation. */
  nowMinute?: number;
}

function runDetector(observations: Observation[], coverage: Coverage = 'background') {
  const state = createDetectorState(coverage, 5);
  for (const observation of observations) applyObservation(state, observation);
  return state;
}

function detectStops(observations: Observation[], { coverage, nowMinute }: Options = {}) {
  const nowMs = nowMinute === undefined ? observations.at(-1)!.recordedAtMs : toEpochMs(nowMinute);
  return listProvisionalStops(runDetector(observations, coverage), nowMs);
}

function detectRanges(observations: Observation[], options?: Options) {
  return toMinuteRanges(detectStops(observations, options));
}

function createWalk(stepMinutes: number, metersPerSecond: number) {
  return Array.from({ length: Math.floor(90 / stepMinutes) }, (_, index) =>
    createPoint(index * stepMinutes, index * stepMinutes * 60 * metersPerSecond),
  );
}

function createConfiguration(minute: number, coverage: Coverage, stopMinutes = 5): Observation {
  return { kind: 'configuration', recordedAtMs: toEpochMs(minute), coverage, stopMinutes };
}

describe('thresholds', () => {
  test('5 minutes at one position open a stop', () => {
    expect(detectRanges(createStay(0, 5))).toEqual([[0, null]]);
  });

  test('4 minutes at one position are no stop', () => {
    expect(detectRanges([...createStay(0, 4), createPoint(5, 600)])).toEqual([]);
  });

  test('a point 140 m away leaves the stop open', () => {
    expect(detectRanges([...createStay(0, 20), createPoint(21, 140)])).toEqual([[0, null]]);
  });

  test('a point 160 m away closes the stop', () => {
    expect(detectRanges([...createStay(0, 20), createPoint(21, 160)])).toEqual([[0, 20]]);
  });
});

describe('gaps', () => {
  test('a night without points at one position is one stop of about 17 hours', () => {
    const points = [createPoint(0), createPoint(17 * HOUR), createPoint(17 * HOUR + 10, B_METERS)];
    expect(detectRanges(points)).toEqual([[0, 17 * HOUR + 6]]);
  });

  test('one point, and the next 600 m away two hours later, is a stop until shortly before', () => {
    expect(detectRanges([createPoint(0), createPoint(120, 600)])).toEqual([[0, 118]]);
  });

  test('silence opens a stop once the threshold has passed', () => {
    expect(detectRanges([createPoint(0)], { nowMinute: 4 })).toEqual([]);
    expect(detectRanges([createPoint(0)], { nowMinute: 5 })).toEqual([[0, null]]);
  });

  test('a flight without points is no stop', () => {
    const takeOff = [createPoint(0), createPoint(0.5, 1500)];
    const landing = [createPoint(150, 1_200_000), createPoint(150.5, 1_201_000)];
    expect(detectRanges([...takeOff, ...landing])).toEqual([]);
  });

  test('the first point after a flight closes the stop at the airport', () => {
    expect(detectRanges([...createStay(0, 40), createPoint(200, 1_200_000)])).toEqual([[0, 40]]);
  });

  test('20 minutes in a tunnel are no stop', () => {
    const points = [
      createPoint(0),
      createPoint(1, 900),
      createPoint(21, 9000),
      createPoint(22, 9900),
    ];
    expect(detectRanges(points)).toEqual([]);
  });

  test('inaccurate points from underground date the departure', () => {
    const points = [createPoint(0), createPoint(12, 600, 2000), createPoint(30, 12_000)];
    expect(detectRanges(points)).toEqual([[0, 10]]);
  });

  test('an inaccurate point at night does not date the morning departure', () => {
    const points = [createPoint(0), createPoint(HOUR, 3000, 2000), createPoint(8 * HOUR, 600)];
    expect(detectRanges(points)).toEqual([[0, 8 * HOUR - 2]]);
  });
});

describe('invalid points and outliers', () => {
  test('a point 260 m away with 400 m accuracy does not split a night', () => {
    const points = [createPoint(0), createPoint(150, 260, 400), createPoint(8 * HOUR)];
    expect(detectRanges(points)).toEqual([[0, null]]);
  });

  test('a jump of 15 km and back does not split a stop', () => {
    const points = [
      createPoint(0),
      createPoint(10),
      createPoint(10.17, 15_000),
      createPoint(10.33),
    ];
    expect(detectRanges(points)).toEqual([[0, null]]);
  });

  test('a jump of 15 km does not close the stop before it is confirmed', () => {
    expect(detectRanges([...createStay(0, 10), createPoint(10.17, 15_000)])).toEqual([[0, null]]);
  });

  test('several outliers within 5 minutes do not split a stop', () => {
    const points = [...createStay(0, 30), ...createStay(31, 33, 400), ...createStay(34, 60)];
    expect(detectRanges(points)).toEqual([[0, null]]);
  });

  test.each([
    ['a NaN latitude', { latitude: NaN }],
    ['latitude 91', { latitude: 91 }],
    ['(0, 0)', { latitude: 0, longitude: 0 }],
    ['a negative accuracy', { accuracyMeters: -1 }],
  ])('points with %s are ignored', (_, fields) => {
    const invalidPoints = createStay(11, 30, B_METERS).map((point) => ({ ...point, ...fields }));
    expect(detectRanges([...createStay(0, 10), ...invalidPoints])).toEqual([[0, null]]);
  });
});

describe('mislocated fixes', () => {
  const stay = createStay(0, 60, 0, 2);

  test('three fixes 500 m away between fixes at the stop do not split it', () => {
    const points = [...stay, ...createStay(62, 66, 500, 2), ...createStay(68, 80, 0, 2)];

    expect(detectRanges(points)).toEqual([[0, null]]);
  });

  test('four fixes 500 m away are a stop', () => {
    const points = [...stay, ...createStay(62, 68, 500, 2), ...createStay(70, 80, 0, 2)];

    expect(detectRanges(points)).toHaveLength(3);
  });

  test('a fix that causes a region exit and is followed by hours of Doze is no stop', () => {
    const falseExit = [createMarker('region_exit', 120), createPoint(120, 500)];

    expect(detectRanges([...stay, ...falseExit, ...createStay(240, 244, 0, 2)])).toEqual([
      [0, null],
    ]);
  });

  test('a region exit and one fix are a stop if the phone is silent whenever it is still', () => {
    const exit = [createMarker('region_exit', 120), createPoint(120, 500)];

    expect(detectRanges([createPoint(0), ...exit, ...createStay(240, 246, 0, 6)])).toHaveLength(3);
  });

  test('a jump to a reported visit is a stop', () => {
    const visit = createMarker('visit_arrival', 62, 500);

    expect(detectRanges([...stay, visit, ...createStay(90, 100, 0, 2)])).toHaveLength(3);
  });

  test('fixes 200 m away with 180 m accuracy do not end a stop', () => {
    const coarsePoints = [62, 64, 66, 68].map((minute) => createPoint(minute, 200, 180));

    expect(detectRanges([...stay, ...coarsePoints, createPoint(70)])).toEqual([[0, null]]);
  });
});

describe('walking', () => {
  test.each([0.1, 2, 7])(
    'a steady walk with a point every %d minutes is no stop',
    (stepMinutes) => {
      expect(detectRanges(createWalk(stepMinutes, 1.3))).toEqual([]);
    },
  );

  test('a slow walk is no stop', () => {
    expect(detectRanges(createWalk(0.2, 0.7))).toEqual([]);
  });

  test('20 minutes of walking around inside a 100 m radius are one stop', () => {
    const points = Array.from({ length: 121 }, (_, index) => ({
      ...createPoint(index / 6),
      ...offsetCoordinate(COORDINATE_A, {
        northMeters: 70 * Math.sin(index / 6),
        eastMeters: 70 * Math.cos(index / 6),
      }),
    }));
    expect(detectRanges([...points, createPoint(21, 700)])).toHaveLength(1);
  });

  test('arrival and departure exclude the walk in and out', () => {
    const walkIn = [createPoint(-2, -90), createPoint(-1, -50)];
    const walkOut = [createPoint(31, 60), createPoint(32, 120), createPoint(33, 190)];
    expect(detectRanges([...walkIn, ...createStay(0, 30), ...walkOut])).toEqual([[0, 30]]);
  });

  test('an hour at the edge of a longer stop is not trimmed as a walk', () => {
    const [stop] = detectRanges([...createStay(0, 60, 80), ...createStay(61, 240)]);
    expect(stop![0]).toBeLessThanOrEqual(5);
  });
});

describe('position', () => {
  test('the position is where the time was spent', () => {
    const [stop] = detectStops([createPoint(-1, -80), ...createStay(0, 30)]);
    expect(getDistanceMeters(stop!.coordinate, COORDINATE_A)).toBeLessThan(1);
  });

  test('a better fix after a silence replaces a poor first fix', () => {
    const [stop] = detectStops([createPoint(0, 90, 150), createPoint(45, 0, 10)]);
    expect(getDistanceMeters(stop!.coordinate, COORDINATE_A)).toBeLessThan(1);
  });

  test('a stop on the antimeridian stays there', () => {
    const points = createStay(0, 10).map((point, index) => ({
      ...point,
      longitude: index % 2 === 0 ? 179.9999 : -179.9999,
    }));
    expect(
      detectStops(points).map((stop) => Math.round(Math.abs(stop.coordinate.longitude))),
    ).toEqual([180]);
  });

  test('the state of a stop does not grow with its duration', () => {
    const getStateLength = (hourCount: number) => {
      const points = createStay(0, hourCount * HOUR, 0, 0.1).map((point, index) => ({
        ...point,
        ...toPosition(30 * Math.sin(index)),
      }));
      return JSON.stringify(runDetector(points)).length;
    };
    expect(getStateLength(12)).toBeLessThan(getStateLength(1) * 1.1);
  });
});

describe('the 12-hour rule', () => {
  test('12 hours without a point close the stop at its last point', () => {
    expect(detectRanges(createStay(0, 30), { nowMinute: 30 + 12 * HOUR + 1 })).toEqual([[0, 30]]);
  });

  test('a point within 100 m extends the stop after a weekend', () => {
    expect(detectRanges([...createStay(0, 30), createPoint(3 * DAY, 80)])).toEqual([[0, null]]);
  });

  test('a distant point does not extend it', () => {
    expect(detectRanges([...createStay(0, 30), createPoint(DAY, 600)])).toEqual([[0, 30]]);
  });

  test('a point after more than 7 days does not extend it', () => {
    expect(detectRanges([...createStay(0, 30), createPoint(8 * DAY)])).toEqual([[0, 30]]);
  });

  test('the exit of its region extends it', () => {
    const exit = [createMarker('region_exit', 2 * DAY), createPoint(2 * DAY, 1000)];
    expect(detectRanges([createPoint(0), ...exit])).toEqual([[0, 2 * DAY - 5]]);
  });

  test('a visit departure extends it', () => {
    const departure = createMarker('visit_departure', 2 * DAY);
    expect(detectRanges([createPoint(0), departure])).toEqual([[0, 2 * DAY]]);
  });
});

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

describe('imported files', () => {
  function detectImportedRanges(points: ReturnType<typeof createStay>) {
    const detector = createImportDetector(5);
    return toMinuteRanges([...points.flatMap(detector.addPoint), ...detector.finish()]);
  }

  test('two hikes from one trailhead, six days apart, give no six-day stop', () => {
    const createHike = (startMinute: number) =>
      [0, 200, 400, 200, 0].map((meters, index) => createPoint(startMinute + index * 2.5, meters));
    expect(detectImportedRanges([...createHike(0), ...createHike(6 * DAY)])).toEqual([]);
  });

  test('a gap under 12 hours counts as staying', () => {
    expect(detectImportedRanges([createPoint(0), createPoint(120, 600)])).toEqual([[0, 118]]);
  });

  test('a stop is returned before the input ends', () => {
    const detector = createImportDetector(5);
    const points = [...createStay(0, 10), createPoint(17, 5000), createPoint(18, 6000)];
    expect(toMinuteRanges(points.flatMap(detector.addPoint))).toEqual([[0, 10]]);
  });
});
