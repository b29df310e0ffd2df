import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Cloud, House, Pin, Trail, Tree } from '../../ui/artworkShapes';
import { DARK_COLORS, useColors } from '../../ui/theme';
import type { OnboardingStep } from './onboardingPages';

/** The hills extend far beyond the view box, so that they fill a frame of any proportions. */
const FAR_HILL =
  'M-600 190C-400 120-200 210 0 168c45-44 95-46 150-14s110 20 160-6c30-14 55-14 80-6 200 60 400-30 600 40v120H-600z';
const NEAR_HILL =
  'M-600 220C-400 180-200 240 0 212c60-26 115-14 170-8s95-4 140-18c30-8 55-4 80 6 200 70 400-20 600 30v80H-600z';
const GROUND =
  'M-600 280C-400 262-200 292 0 276c120-24 250 22 390-10 200-30 400 20 600 10v30H-600z';

/** The light theme's accent turns grey when it is translucent. */
const SUN_COLOR = DARK_COLORS.accent;

function Landscape(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Circle cx={300} cy={78} r={58} fill={SUN_COLOR} opacity={0.14} />
      <Circle cx={300} cy={78} r={42} fill={SUN_COLOR} opacity={0.45} />
      <Cloud x={92} y={72} />
      <Cloud x={352} y={112} scale={0.65} />
      <Path d={FAR_HILL} fill={colors.routeContainer} />
      <Path d={FAR_HILL} fill={colors.route} opacity={0.1} />
      <Path d={NEAR_HILL} fill={colors.route} opacity={0.22} />
      <Path d={GROUND} fill={colors.background} />
      <Tree x={48} y={156} scale={0.7} />
      <Tree x={66} y={152} scale={0.95} />
      <Tree x={362} y={242} scale={1.15} />
      <Tree x={340} y={250} scale={0.8} />
    </>
  );
}

function IntroductionScene(): ReactNode {
  return (
    <>
      <House x={112} y={168} scale={0.9} />
      <Trail path="M46 246c40 6 56-12 80-24s44-14 66-4 52 18 78-2c18-13 30-24 44-38" />
      <Pin x={46} y={242} scale={0.72} />
      <Pin x={170} y={206} scale={0.95} />
      <Pin x={316} y={172} scale={1.3} />
    </>
  );
}

function PrivacyScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Ellipse cx={195} cy={256} rx={66} ry={7} fill={colors.shadow} />
      <Rect x={139} y={44} width={112} height={212} rx={22} fill={colors.route} />
      <Rect x={144} y={49} width={102} height={202} rx={17} fill={colors.surface} />
      <Rect x={181} y={57} width={28} height={7} rx={3.5} fill={colors.route} />
      <Trail path="M168 168c18 0 22-14 28-24s14-16 24-20" />
      <Pin x={166} y={164} scale={0.5} />
      <Pin x={220} y={119} scale={0.66} />
      <Rect
        x={158}
        y={194}
        width={62}
        height={6}
        rx={3}
        fill={colors.textSecondary}
        opacity={0.5}
      />
      <Rect x={158} y={208} width={52} height={6} rx={3} fill={colors.border} />
      <Rect x={158} y={222} width={38} height={6} rx={3} fill={colors.border} />
      <Path
        d="M238 208v-12a14 14 0 0 1 28 0v12"
        fill="none"
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Rect x={227} y={205} width={50} height={42} rx={10} fill={colors.accent} />
      <Circle cx={252} cy={222} r={5} fill={colors.background} />
      <Rect x={250} y={224} width={4} height={12} rx={2} fill={colors.background} />
    </>
  );
}

function LocationScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <House x={290} y={184} />
      <Ellipse cx={195} cy={232} rx={86} ry={24} fill={colors.surfaceRaised} opacity={0.35} />
      <Ellipse cx={195} cy={232} rx={52} ry={14} fill={colors.surfaceRaised} opacity={0.6} />
      <Trail path="M14 232c34-16 58 20 96 16s50-12 72-15" />
      <Pin x={195} y={232} scale={2.3} />
    </>
  );
}

function LocationDeniedScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Ellipse cx={195} cy={252} rx={104} ry={7} fill={colors.shadow} />
      <Rect x={96} y={118} width={198} height={130} rx={12} fill={colors.route} />
      <Path
        d="M104 112c32-8 62-6 91 6 29-12 59-14 91-6v124c-32-6-62-4-91 6-29-10-59-12-91-6z"
        fill={colors.surfaceRaised}
      />
      <Path d="M195 118v124" stroke={colors.border} strokeWidth={2} />
      <Trail path="M122 212c16 2 20-10 26-16s10-8 12-12" />
      <Pin x={160} y={178} scale={0.8} />
      <Path
        d="M210 144h60M210 162h54M210 180h28"
        stroke={colors.textSecondary}
        strokeWidth={5}
        strokeLinecap="round"
        opacity={0.4}
      />
      <G transform="translate(246 202) rotate(38)">
        <Path d="M0 0-7-16h14z" fill={colors.text} />
        <Path d="M-7-18v-62a7 7 0 0 1 14 0v62z" fill={colors.accent} />
      </G>
    </>
  );
}

function NotificationsScene(): ReactNode {
  const colors = useColors();
  return (
    <>
      <Trail path="M60 244c44 10 70-10 110-8s70 16 112 6" />
      <Pin x={288} y={240} scale={0.6} />
      <Rect
        x={92}
        y={156}
        width={206}
        height={44}
        rx={16}
        fill={colors.surfaceRaised}
        opacity={0.6}
      />
      <Rect x={76} y={116} width={238} height={72} rx={20} fill={colors.surfaceRaised} />
      <Rect x={90} y={130} width={44} height={44} rx={13} fill={colors.accent} />
      <Path
        d="M100 159c3-3 4-6 4-11a8 8 0 0 1 16 0c0 5 1 8 4 11zM108.5 162a3.5 3.5 0 0 0 7 0z"
        fill={colors.onAccent}
      />
      <Rect x={148} y={138} width={92} height={9} rx={4.5} fill={colors.text} opacity={0.75} />
      <Rect
        x={148}
        y={157}
        width={144}
        height={8}
        rx={4}
        fill={colors.textSecondary}
        opacity={0.4}
      />
    </>
  );
}

const SCENES: Record<OnboardingStep, ComponentType> = {
  introduction: IntroductionScene,
  privacy: PrivacyScene,
  location: LocationScene,
  locationDenied: LocationDeniedScene,
  notifications: NotificationsScene,
};

/** A landscape that fills the space that it is given. Its subject is never cropped. */
export function OnboardingArtwork({ step }: { step: OnboardingStep }): ReactNode {
  const Scene = SCENES[step];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 300" preserveAspectRatio="xMidYMax meet">
        <Landscape />
        <Scene />
      </Svg>
    </View>
  );
}
