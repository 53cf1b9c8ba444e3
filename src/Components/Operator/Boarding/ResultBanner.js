import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../Theme';
import {AppText} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import {Column, Row} from '../../Common/Layout';

const ICON_SIZE = 38;

/** A solid block that an operator reads at arm's length. Without an `icon` it shows a spinner. */
export function ResultBanner({color, icon, title, subtitle}) {
  return (
    <Row
      accessible
      role="alert"
      aria-live="assertive"
      style={[styles.banner, {backgroundColor: colors[color]}]}>
      {icon ? (
        <Icon name={icon} size={ICON_SIZE} color="textOnDark" />
      ) : (
        <ActivityIndicator size="large" color={colors.textOnDark} />
      )}
      <Column isFlexible>
        <AppText
          variant="numericValue"
          color="textOnDark"
          maxFontSizeMultiplier={1.15}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textOnDark">
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 78,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
  },
});
