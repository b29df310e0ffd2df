import { useState, type ReactNode } from 'react';
import type { Coordinate } from '../../core/geo/coordinate';
import { parseCoordinate } from '../../core/geo/parseCoordinate';
import { TextField } from '../../ui/TextField';

interface CoordinateFieldProps {
  initialCoordinate: Coordinate | null;
  /** Called with null while the text is not a valid coordinate. */
  onChange: (coordinate: Coordinate | null) => void;
}

export function formatCoordinate({ latitude, longitude }: Coordinate): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

export function CoordinateField({ initialCoordinate, onChange }: CoordinateFieldProps): ReactNode {
  const [text, setText] = useState(initialCoordinate ? formatCoordinate(initialCoordinate) : '');
  const isInvalid = text !== '' && parseCoordinate(text) === null;
  return (
    <TextField
      label="Latitude, longitude"
      placeholder="41.1496, -8.6110"
      value={text}
      error={isInvalid ? 'Type two numbers with a comma between, like 41.1496, -8.6110.' : null}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      autoCorrect={false}
      maxLength={60}
      onChangeText={(typedText) => {
        setText(typedText);
        onChange(parseCoordinate(typedText));
      }}
    />
  );
}
