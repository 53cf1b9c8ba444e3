/**
 * A notifications adapter that logs to the console and to `window.displayedNotifications`.
 * `window.pressNotification(notification)` simulates a tap.
 */
export function createNotificationStub(permission) {
  window.displayedNotifications = [];
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async displayNotification(notification) {
      console.info(`Notification: ${notification.title}. ${notification.body}`);
      window.displayedNotifications.push(notification);
    },
    async cancelAllNotifications() {
      window.displayedNotifications = [];
    },
    subscribeToPress(listener) {
      window.pressNotification = listener;
      return () => delete window.pressNotification;
    },
    getInitialPress: async () => null,
  };
}
