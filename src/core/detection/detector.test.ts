import {
  B_METERS,
  DAY,
  detectRanges,
  detectStops,
  HOUR,
  runDetector,
} from '../../../test/support/detection';
import { COORDINATE_A } from '../../../test/support/factories';
import { createMarker, createPoint, createStay, toPosition } from '../../../test/support/traces';
import { getDistanceMeters, offsetCoordinate } from '../geo/coordinate';

function createWalk(stepMinutes: number, metersPerSecond: number) {
  return Array.from({ length: Math.floor(90 / stepMinutes) }, (_, index) =>
    createPoint(index * stepMinutes, index * stepMinutes * 60 * metersPerSecond),
  );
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
