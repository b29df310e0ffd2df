import { B_METERS, detectRanges, HOUR } from '../../../test/support/detection';
import { createMarker, createPoint, createStay } from '../../../test/support/traces';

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
