import {buildPage} from './builders';
import {api} from './renderApp';

export const buildNotification = overrides => ({
  id: 'notification-1',
  bookingId: 'booking-1',
  kind: 'booking_confirmed',
  title: 'Your e-ticket is ready',
  body: 'Ferry Gresik-Bawean is confirmed.',
  createdAt: '2027-01-10T02:30:00.000Z',
  readAt: null,
  ...overrides,
});

export function stubInbox(notifications) {
  api.onGet('/notifications').reply(200, {
    ...buildPage(notifications),
    unreadCount: notifications.filter(({readAt}) => !readAt).length,
  });
}
