import { parseCoordinate } from './parseCoordinate';

test.each(['41.15, -8.61', ' 41.15 -8.61 ', '41.15,-8.61', '41,15; -8,61', '41,15, -8,61'])(
  'parseCoordinate reads %j',
  (text) => {
    expect(parseCoordinate(text)).toEqual({ latitude: 41.15, longitude: -8.61 });
  },
);

test.each(['', 'Porto', '41.15', '41,15', '91, 10', '10, 181', '0, 0', '1, 2, 3'])(
  'parseCoordinate rejects %j',
  (text) => {
    expect(parseCoordinate(text)).toBeNull();
  },
);
