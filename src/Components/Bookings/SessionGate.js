import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  selectIsSessionExpired,
  selectIsSignedIn,
} from '../../Reducers/sessionSlice';
import {spacing} from '../../Theme';
import {Banner} from '../Common/Banner';
import {Card} from '../Common/Card';
import {ScrollContent} from '../Common/ScrollContent';
import {StateMessage} from '../Common/StateMessage';

/**
 * Shows personal content. Without a session, the cached copy of `resource` stays visible
 * under a prompt to sign in; with no copy, there is only the prompt.
 */
export function SessionGate({resource, onSignIn, children}) {
  const {t} = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isExpired = useSelector(selectIsSessionExpired);

  if (!isSignedIn && !resource.data) {
    const promptKey = isExpired ? 'sessionExpired' : 'guest';
    return (
      <ScrollContent>
        <Card>
          <StateMessage
            illustration="noTrips"
            title={t(`bookings.${promptKey}.title`)}
            message={t(`bookings.${promptKey}.message`)}
            actionTitle={t('common.signIn')}
            onAction={onSignIn}
          />
        </Card>
      </ScrollContent>
    );
  }
  return (
    <>
      {!isSignedIn && (
        <View style={styles.prompt}>
          <Banner
            tone="warning"
            icon="account-lock-outline"
            title={t('bookings.sessionExpired.title')}
            message={t('bookings.sessionExpired.savedCopy')}
            onPress={() => onSignIn()}
          />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
