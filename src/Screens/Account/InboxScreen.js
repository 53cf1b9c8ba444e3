import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {NotificationCard} from '../../Components/Account/NotificationCard';
import {ResourceList} from '../../Components/Common/ResourceList';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {StateMessage} from '../../Components/Common/StateMessage';
import {usePagedResource} from '../../Hooks/useResource';
import {selectIsSignedIn} from '../../Reducers/sessionSlice';
import {
  listNotifications,
  useMarkNotificationsReadMutation,
} from '../../Services/Api/notificationsApi';
import {getNotificationRoute} from '../../Services/notifications';

/** Marks the notifications as read, and returns the IDs of those that were unread on this visit. */
function useMarkAsRead(notifications = []) {
  const [markAsRead] = useMarkNotificationsReadMutation();
  const [newIds, setNewIds] = useState([]);

  useEffect(() => {
    const unread = notifications.filter(
      ({id, readAt}) => !readAt && !newIds.includes(id),
    );
    if (unread.length > 0) {
      setNewIds([...newIds, ...unread.map(({id}) => id)]);
      markAsRead(unread[0].createdAt);
    }
  }, [markAsRead, newIds, notifications]);

  return newIds;
}

/** The traveller's notifications, newest first. */
export function InboxScreen({navigation}) {
  const {t} = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const inbox = usePagedResource(listNotifications, undefined, {
    skip: !isSignedIn,
  });
  const newIds = useMarkAsRead(inbox.data?.items);

  function renderNotification(notification) {
    const route = getNotificationRoute(notification);
    return (
      <NotificationCard
        notification={notification}
        isNew={newIds.includes(notification.id)}
        onPress={route && (() => navigation.navigate(route.name, route.params))}
      />
    );
  }

  return (
    <Screen title={t('inbox.title')} onBack={navigation.goBack}>
      {isSignedIn ? (
        <ResourceList
          resource={inbox}
          renderItem={renderNotification}
          empty={
            <StateMessage
              illustration="noDepartures"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
            />
          }
        />
      ) : (
        <ScrollContent>
          <StateMessage
            illustration="noDepartures"
            title={t('inbox.guestTitle')}
            message={t('inbox.emptyMessage')}
            actionTitle={t('common.signIn')}
            onAction={() => navigation.navigate('SignIn')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
