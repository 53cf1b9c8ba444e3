import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCountdown} from '../../Hooks/useCountdown';
import {formatCountdown, formatTime} from '../../Services/dateTime';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';

/** The payment deadline of a booking, worded for `method`, with a countdown. */
export function DeadlineBanner({expiresAt, method}) {
  const {t} = useTranslation();
  const secondsLeft = useCountdown(expiresAt);
  return (
    <Banner
      tone="warning"
      icon="timer-sand"
      title={t(`payment.deadline.${method}`, {time: formatTime(expiresAt)})}
      message={t('payment.deadline.message')}
      trailing={
        <AppText
          role="timer"
          variant="numericValue"
          color="warning"
          align="right"
          style={styles.countdown}>
          {formatCountdown(secondsLeft)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The digits differ in width, which would rewrap the text beside them every second.
  countdown: {minWidth: 66},
});
