import {Router} from 'express';
import {
  listNotifications,
  markNotificationsRead,
} from './notificationService.js';

export function createNotificationRoutes(context) {
  const router = Router();

  router.get('/notifications', async (req, res) => {
    res.json(await listNotifications(context, req.profile, req.query));
  });

  router.post('/notifications/read', async (req, res) => {
    await markNotificationsRead(context, req.profile, req.body.until);
    res.status(204).end();
  });

  return router;
}
