import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {useIsReduceMotionEnabled} from '../../Hooks/useIsReduceMotionEnabled';
import {colors, spacing} from '../../Theme';
import {Card} from './Card';
import {Column, Row} from './Layout';

const PULSE_DURATION_MS = 1_400;

/** Pulses its children, which are SkeletonBlocks in the shape of the content that is loading. */
export function Skeleton({children}) {
  const {t} = useTranslation();
  const [progress] = useState(() => new Animated.Value(0));
  const isReduceMotionEnabled = useIsReduceMotionEnabled();

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    if (!isReduceMotionEnabled) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [isReduceMotionEnabled, progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, {opacity}]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({width = '100%', height = 14, style}) {
  return <View style={[styles.block, {width, height}, style]} />;
}

/** The skeleton of a list of cards that each have an icon, two lines and a footer. */
export function CardListSkeleton({count = 3}) {
  return (
    <Skeleton>
      {Array.from({length: count}, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={40} height={40} />
            <Column isFlexible gap="sm">
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="80%" height={12} />
            </Column>
          </Row>
          <Row isSpread>
            <SkeletonBlock width="35%" height={22} />
            <SkeletonBlock width="20%" />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
  block: {borderRadius: spacing.sm, backgroundColor: colors.surfaceMuted},
});
