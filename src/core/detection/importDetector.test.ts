import { DAY } from '../../../test/support/detection';
import { createPoint, createStay, toMinuteRanges } from '../../../test/support/traces';
import { createImportDetector } from './importDetector';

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
