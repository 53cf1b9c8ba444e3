import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePagedResource} from '../../Hooks/useResource';
import {listNotifications} from '../../Services/Api/notificationsApi';
import {colors, radii, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {IconButton} from '../Common/IconButton';

const MAX_SHOWN_COUNT = 9;

/** The bell, with the number of unread notifications. */
export function InboxButton({onPress}) {
  const {t} = useTranslation();
  // useAccountSync keeps the cached copy current.
  const unreadCount =
    usePagedResource(listNotifications, undefined, {skip: true}).data
      ?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? t('inbox.unread', {count: unreadCount})
            : t('inbox.title')
        }
        onPress={onPress}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="label"
            color="primaryDark"
            maxFontSizeMultiplier={1}>
            {unreadCount > MAX_SHOWN_COUNT
              ? `${MAX_SHOWN_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.accentLight,
    pointerEvents: 'none',
  },
});
