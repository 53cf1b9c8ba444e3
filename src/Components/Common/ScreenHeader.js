import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useId} from 'react';
import {colors, sizes, spacing} from '../../Theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';

const CURVE_HEIGHT = 14;

function CurvedBackground({bottom}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, {bottom}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primaryDark} />
            <Stop offset="1" stopColor={colors.headerGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg
        width="100%"
        height={CURVE_HEIGHT + 1}
        viewBox="0 0 100 15"
        preserveAspectRatio="none"
        style={styles.curve}>
        <Path
          d="M0 13C12 4 30 0 50 0S88 4 100 13V15H0Z"
          fill={colors.background}
        />
      </Svg>
    </View>
  );
}

/** The back button, title and actions, for a dark background. It clears the status bar. */
export function TitleBar({title, subtitle, onBack, leading, actions}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.titleBar, {marginTop: insets.top + spacing.sm}]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => onBack()}
        />
      )}
      {leading}
      <Column isFlexible>
        <AppText
          role="heading"
          variant="title"
          color="textOnDark"
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="primaryLight">
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

/** The curved teal header. `children` go under the title; their last `overlap` dp lie past the curve. */
export function ScreenHeader({children, overlap = 0, ...titleBarProps}) {
  return (
    <View style={[styles.header, overlap === 0 && styles.aboveCurve]}>
      <CurvedBackground bottom={overlap} />
      <TitleBar {...titleBarProps} />
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  aboveCurve: {paddingBottom: CURVE_HEIGHT + spacing.lg},
  curve: {position: 'absolute', bottom: -1},
  titleBar: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg},
  content: {paddingHorizontal: spacing.lg},
});
