import {Text} from 'react-native';
import {colors, textStyles} from '../../Theme';

export const MAX_FONT_SCALE = 1.6;

/** Text in a theme style. `variant` is a key of `textStyles`, and `color` a key of `colors`. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  'aria-live': liveRegion,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Text ignores `aria-live`, unlike View.
      accessibilityLiveRegion={liveRegion}
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
