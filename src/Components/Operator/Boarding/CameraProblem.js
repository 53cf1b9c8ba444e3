import {useTranslation} from 'react-i18next';
import {Linking, ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../../Theme';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {Icon} from '../../Common/Icon';
import {Column} from '../../Common/Layout';

/** In place of the viewfinder: why the camera is `denied` or `unavailable`, and what to do. */
export function CameraProblem({status, onRetry}) {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name="camera-off-outline" size={48} color="accentLight" />
      <AppText
        role="heading"
        variant="subheading"
        color="textOnDark"
        align="center">
        {t(`checkIn.camera.${status}.title`)}
      </AppText>
      <AppText color="primaryLight" align="center">
        {t(`checkIn.camera.${status}.message`)}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {status === 'denied' && (
          <Button
            isCompact
            title={t('common.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
        <Button
          isCompact
          variant="tonal"
          title={t('checkIn.camera.retry')}
          onPress={onRetry}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  actions: {marginTop: spacing.sm},
});
