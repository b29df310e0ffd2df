import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { CheckBadgeShape } from '../../ui/CheckBadgeShape';
import { LIGHT_COLORS } from '../../ui/theme';

/** The prints stand for photographs, so they keep their colours in the dark theme. */
const PAPER_COLOR = '#FFFDF8';
const { accent: ACCENT_COLOR, route: ROUTE_COLOR } = LIGHT_COLORS;

const WAVEFORM_HEIGHTS = [4, 9, 14, 7, 16, 11, 5, 12, 8, 4];

interface PrintProps {
  id: string;
  transform: string;
  skyColors: [top: string, bottom: string];
  /** Drawn in a square of 100 units. */
  children: ReactNode;
}

function Print({ id, transform, skyColors, children }: PrintProps): ReactNode {
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id={`${id}-frame`}>
          <Rect width={100} height={100} rx={9} />
        </ClipPath>
        <LinearGradient id={`${id}-sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={skyColors[0]} />
          <Stop offset={0.7} stopColor={skyColors[1]} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-8}
        y={-4}
        width={116}
        height={116}
        rx={16}
        fill={LIGHT_COLORS.text}
        opacity={0.04}
      />
      <Rect
        x={-5.5}
        y={-4}
        width={111}
        height={112}
        rx={14}
        fill={LIGHT_COLORS.text}
        opacity={0.08}
      />
      <Rect x={-4} y={-4} width={108} height={108} rx={12} fill={PAPER_COLOR} />
      <G clipPath={`url(#${id}-frame)`}>
        <Rect width={100} height={100} fill={`url(#${id}-sky)`} />
        {children}
      </G>
    </G>
  );
}

function VoicePrint(): ReactNode {
  return (
    <Print
      id="plus-voice"
      transform="translate(14 40) rotate(-9)"
      skyColors={['#8C6A9C', '#F9BE8F']}
    >
      <Circle cx={42} cy={52} r={15} fill="#FFE9C4" />
      <Rect y={56} width={100} height={44} fill="#3D5C78" />
      <Path d="M28 60h28M34 65h17" stroke="#F9CFA3" strokeWidth={2} strokeLinecap="round" />
      <Path d="M0 57V45c9-2 15 7 26 12z" fill="#4A4466" />
      <Rect x={8} y={71} width={64} height={22} rx={11} fill={PAPER_COLOR} />
      {WAVEFORM_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={16 + index * 5}
          y={82 - height / 2}
          width={2.6}
          height={height}
          rx={1.3}
          fill={ROUTE_COLOR}
        />
      ))}
    </Print>
  );
}

function VideoPrint(): ReactNode {
  return (
    <Print
      id="plus-video"
      transform="translate(207 24) rotate(9)"
      skyColors={['#86BFD6', '#E6F1EA']}
    >
      <Path d="M56 24a6 6 0 0 1 8-7 8 8 0 0 1 15-1 5 5 0 0 1 5 8z" fill={PAPER_COLOR} />
      <Path d="M0 56c22-16 44-12 60-4s28-6 40-8v56H0z" fill="#A9C9A0" />
      <Path d="M0 76c30 2 56-20 100-10v34H0z" fill="#6FA57E" />
      <Path
        d="M43 70c-5-8-3-20 1-28 4 8 6 20 1 28zM53 67c-4-6-2-14 1-20 3 6 5 14 1 20z"
        fill="#2F6152"
      />
      <Path d="M0 84c34-4 62 8 100 2v14H0z" fill="#3F7D66" />
      <Circle cx={79} cy={79} r={13} fill={PAPER_COLOR} />
      <Path
        d="M75.5 73.5v11l9-5.5z"
        fill={ACCENT_COLOR}
        stroke={ACCENT_COLOR}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Print>
  );
}

function RoutePrint(): ReactNode {
  return (
    <Print
      id="plus-route"
      transform="translate(101 8) scale(1.18)"
      skyColors={['#F6C9A6', '#FCEBDD']}
    >
      <Circle cx={22} cy={25} r={10} fill={PAPER_COLOR} />
      <Path d="M-6 70 22 42l15 14 27-23 44 42v25H-6z" fill="#8DB3B0" />
      <Path d="m64 33 13 12.4-7-1-4 6-5-6-9 2-2-1.5z" fill={PAPER_COLOR} />
      <Path d="M0 68c20-9 36-2 54 1s32-4 46-7v38H0z" fill="#3F8A87" />
      <Path d="M0 86c28-10 62 4 100-7v21H0z" fill={ROUTE_COLOR} />
      <Path
        d="M16 90c12-1 14-11 27-10s22 1 24-9-6-10-3-17"
        fill="none"
        stroke={PAPER_COLOR}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeDasharray="0.1 5"
      />
      <Path d="M64 33c-4-5-9-10-9-16a9 9 0 0 1 18 0c0 6-5 11-9 16z" fill={ACCENT_COLOR} />
      <Circle cx={64} cy={17} r={3.2} fill={PAPER_COLOR} />
    </Print>
  );
}

/** Three fanned prints: a spoken note, a route and a video. */
export function PlusArtwork({ isOwned }: { isOwned: boolean }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 152">
        <VoicePrint />
        <VideoPrint />
        <RoutePrint />
        {isOwned && <CheckBadgeShape x={160} y={129} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the drawing clear of the sheet's close button.
  frame: { width: '88%', maxWidth: 320, aspectRatio: 320 / 152, alignSelf: 'center' },
});
