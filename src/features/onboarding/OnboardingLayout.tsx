import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../ui/Banner';
import { FeatureRow } from '../../ui/FeatureRow';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { useScrollOverflow } from '../../ui/useScrollOverflow';
import { OnboardingArtwork } from './OnboardingArtwork';
import { ONBOARDING_PAGES, PROGRESS_STEP_COUNT, type OnboardingStep } from './onboardingPages';

interface OnboardingLayoutProps {
  step: OnboardingStep;
  onBack: (() => void) | null;
  /** The buttons. */
  children: ReactNode;
}

export function OnboardingLayout({ step, onBack, children }: OnboardingLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const { title, banner, features, progressIndex } = ONBOARDING_PAGES[step];

  return (
    <Screen edges={['bottom']}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        key={step}
        {...scrollViewProps}
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.artwork}>
          <OnboardingArtwork step={step} />
          {onBack && (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.back} />
          )}
        </View>
        <Animated.View entering={FadeIn.duration(200)} style={styles.body}>
          <Text variant="display" role="heading" style={styles.title}>
            {title}
          </Text>
          {banner && <Banner {...banner} />}
          {features.map((feature) => (
            <FeatureRow key={feature.title} {...feature} />
          ))}
        </Animated.View>
      </ScrollView>

      <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>
        <View
          accessible
          role="img"
          aria-label={`Step ${progressIndex + 1} of ${PROGRESS_STEP_COUNT}`}
          style={styles.dots}
        >
          {Array.from({ length: PROGRESS_STEP_COUNT }, (_, index) => (
            <View key={index} style={[styles.dot, index === progressIndex && styles.currentDot]} />
          ))}
        </View>
        <View style={styles.buttons}>{children}</View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBar: { backgroundColor: colors.accentContainer },
  scrollContent: { flexGrow: 1 },
  // The artwork takes the height that the text leaves, so that a small phone does not scroll.
  artwork: { flexGrow: 1, minHeight: 130, maxHeight: 360, backgroundColor: colors.accentContainer },
  back: { margin: 8 },
  // It overlaps the artwork by a pixel, which hides the seam at a fractional height.
  body: {
    marginTop: -1,
    paddingHorizontal: 28,
    paddingTop: 8,
    paddingBottom: 16,
    gap: 18,
    backgroundColor: colors.background,
  },
  title: { maxWidth: 270 },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.border },
  // The height of two buttons on every page, so that "Not now" never replaces "Continue".
  buttons: { minHeight: 100, gap: 4 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: 12 },
  dot: { width: 6, height: 6, borderRadius: RADII.full, backgroundColor: colors.border },
  currentDot: { width: 20, backgroundColor: colors.accent },
}));
