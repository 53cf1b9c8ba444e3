import {screen} from '@testing-library/react-native';
import {buildProfile} from '../../support/builders';
import {buildNotification, stubInbox} from '../../support/notifications';
import {getRequests, renderApp} from '../../support/renderApp';

const route = ['Inbox'];

describe('InboxScreen', () => {
  it('marks notifications as read up to the newest one', async () => {
    stubInbox([
      buildNotification({id: 'b', createdAt: '2027-01-10T02:30:00.000Z'}),
      buildNotification({id: 'a', createdAt: '2027-01-10T02:00:00.000Z'}),
    ]);

    await renderApp({route, profile: buildProfile()});

    expect(getRequests('post', '/notifications/read')).toMatchObject([
      {body: {until: '2027-01-10T02:30:00.000Z'}},
    ]);
  });

  it('labels only unread notifications as new', async () => {
    stubInbox([
      buildNotification({id: 'b', readAt: null}),
      buildNotification({id: 'a', readAt: '2027-01-10T02:45:00.000Z'}),
    ]);

    await renderApp({route, profile: buildProfile()});

    expect(screen.getAllByText('New')).toHaveLength(1);
  });

  it('asks a guest to sign in', async () => {
    await renderApp({route});

    expect(screen.getByText('Sign in to get updates')).toBeOnTheScreen();
  });
});
