import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {IconButton} from '../Common/IconButton';
import {Row} from '../Common/Layout';

/** A sheet as tall as its content, above the keyboard. Render it only while it is open. */
export function BottomSheet({title, footer, onClose, children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // RBSheet's drag handler keeps the `onClose` of its first render.
  const latestOnClose = useRef(onClose);

  useEffect(() => {
    latestOnClose.current = onClose;
  });

  return (
    <RBSheet
      draggable
      closeDuration={0}
      onClose={() => latestOnClose.current()}
      customModalProps={{
        visible: true,
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: onClose,
      }}
      customAvoidingViewProps={{
        behavior: 'padding',
        // The keyboard covers the bottom inset, so the sheet's padding for it goes behind the keyboard.
        keyboardVerticalOffset: -insets.bottom,
      }}
      customStyles={{
        wrapper: [styles.scrim, {paddingTop: insets.top + spacing.xl}],
        container: [styles.sheet, {paddingBottom: insets.bottom + spacing.sm}],
        draggableIcon: styles.handle,
      }}>
      <Row style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.close')}
          onPress={() => onClose()}
        />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {backgroundColor: colors.border},
  titleRow: {paddingLeft: spacing.lg, paddingRight: spacing.xs},
  title: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
