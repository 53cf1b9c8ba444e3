import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../../Theme';
import {Banner} from '../../../Common/Banner';
import {Button} from '../../../Common/Button';

/** Says that the receipt on screen has left the queue, with the way on. */
export function AlreadyReviewedBanner({actionTitle, onAction}) {
  const {t} = useTranslation();
  return (
    <Banner
      role="alert"
      icon="account-check-outline"
      title={t('review.alreadyReviewed.title')}
      message={t('review.alreadyReviewed.message')}>
      <Button
        isCompact
        title={actionTitle}
        onPress={() => onAction()}
        style={styles.action}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  action: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
