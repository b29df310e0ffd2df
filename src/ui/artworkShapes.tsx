import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from './theme';

/** Each shape stands with its base at (`x`, `y`). */
interface ShapeProps {
  x: number;
  y: number;
  scale?: number;
}

function getTransform({ x, y, scale = 1 }: ShapeProps): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Pin(props: ShapeProps): ReactNode {
  const colors = useColors();
  return (
    <G transform={getTransform(props)}>
      <Ellipse cy={1} rx={10} ry={3} fill={colors.shadow} />
      <Path d="M0 0c-9-12-21-25-21-38a21 21 0 0 1 42 0c0 13-12 26-21 38z" fill={colors.accent} />
      <Circle cy={-38} r={7.5} fill={colors.background} />
    </G>
  );
}

export function Tree(props: ShapeProps): ReactNode {
  const colors = useColors();
  return (
    <G transform={getTransform(props)} opacity={0.75}>
      <Path d="M0-38c7 9 10 17 10 23a10 9 0 0 1-20 0c0-6 3-14 10-23z" fill={colors.route} />
      <Rect x={-1} y={-7} width={2} height={8} rx={1} fill={colors.route} />
    </G>
  );
}

export function House(props: ShapeProps): ReactNode {
  const colors = useColors();
  return (
    <G transform={getTransform(props)}>
      <Rect x={-13} y={-20} width={26} height={20} fill={colors.surfaceRaised} />
      <Path d="M-17-19 0-34l17 15z" fill={colors.accent} />
      <Path d="M-8 0v-8a3.5 3.5 0 0 1 7 0v8z" fill={colors.route} />
      <Rect x={3} y={-13} width={6} height={6} rx={1} fill={colors.accent} opacity={0.55} />
    </G>
  );
}

export function Cloud(props: ShapeProps): ReactNode {
  const colors = useColors();
  return (
    <Path
      transform={getTransform(props)}
      d="M-30 0a9 9 0 0 1 1-18 16 16 0 0 1 30-6 12 12 0 0 1 19 7 8.5 8.5 0 0 1 6 17z"
      fill={colors.surfaceRaised}
      opacity={0.7}
    />
  );
}

export function Trail({ path }: { path: string }): ReactNode {
  const colors = useColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.route}
      strokeWidth={3.5}
      strokeLinecap="round"
      strokeDasharray="0.5 9"
    />
  );
}
