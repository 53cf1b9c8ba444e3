import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../Theme';

/** The `header` of a screen whose title scrolls away. It keeps the light status bar readable. */
export function StatusBarBackdrop({isTranslucent}) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.backdrop,
        isTranslucent && styles.translucent,
        {height: insets.top},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.primaryDark,
  },
  translucent: {backgroundColor: colors.scrim},
});
