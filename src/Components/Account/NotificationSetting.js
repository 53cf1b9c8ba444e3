import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {useDeviceAdapters} from '../../Hooks/useDeviceAdapters';
import {useIsAppInForeground} from '../../Hooks/useIsAppInForeground';
import {useUpdateProfileMutation} from '../../Services/Api/profileApi';
import {Banner} from '../Common/Banner';
import {CardSection} from '../Common/Card';
import {ErrorBanner} from '../Common/ErrorBanner';
import {SwitchRow} from '../Forms/SwitchRow';

/** The notifications switch, and a way to grant the phone's permission while it is missing. */
export function NotificationSetting({profile}) {
  const {t} = useTranslation();
  const {notifications} = useDeviceAdapters();
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const [permission, setPermission] = useState('granted');
  const [hasRequested, setHasRequested] = useState(false);
  const [updateProfile, {isLoading, error, originalArgs}] =
    useUpdateProfileMutation();
  const {notificationsEnabled} = isLoading ? originalArgs : profile;
  const needsPermission = notificationsEnabled && permission === 'denied';

  // The permission can change in the phone's settings, or after a booking.
  useEffect(() => {
    if (isFocused && isInForeground) {
      notifications.getPermission().then(setPermission);
    }
  }, [isFocused, isInForeground, notifications]);

  async function requestPermission() {
    setPermission(await notifications.requestPermission());
    setHasRequested(true);
  }

  return (
    <View>
      <SwitchRow
        icon="bell-outline"
        title={t('inbox.title')}
        subtitle={t('account.notificationsHint')}
        value={notificationsEnabled}
        onChange={value => updateProfile({notificationsEnabled: value})}
      />
      {(needsPermission || error) && (
        <CardSection style={styles.notices}>
          <ErrorBanner error={error} />
          {needsPermission && (
            <Banner
              tone="warning"
              icon="bell-off-outline"
              title={t(
                hasRequested
                  ? 'common.openSettings'
                  : 'account.allowNotifications',
              )}
              message={t('account.notificationsDenied')}
              onPress={() =>
                hasRequested ? Linking.openSettings() : requestPermission()
              }
            />
          )}
        </CardSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {paddingTop: 0},
});
