import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../Theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {ErrorBanner} from './ErrorBanner';

/** Asks before an action, and states its effect in `message`. Render it only while it is open. */
export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle,
  variant = 'danger',
  isLoading,
  error,
  onConfirm,
  onClose,
}) {
  const {t} = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scrim}
        contentContainerStyle={styles.centered}>
        <View aria-modal style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <ErrorBanner error={error} />
          <Button
            variant={variant}
            title={confirmTitle}
            isLoading={isLoading}
            onPress={() => onConfirm()}
            style={styles.confirm}
          />
          <Button
            isCompact
            variant="text"
            title={cancelTitle ?? t('common.cancel')}
            onPress={() => onClose()}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  centered: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
  dialog: {
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  confirm: {marginTop: spacing.sm},
});
