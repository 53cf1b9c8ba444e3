import {Router} from 'express';
import {revokeSession, signIn} from './sessionService.js';
import {sendSignInCode} from './signInCodeService.js';

export function createAuthRoutes(context) {
  const router = Router();

  router.post('/auth/request-code', async (req, res) => {
    res.json(await sendSignInCode(context, {...req.body, ipAddress: req.ip}));
  });

  router.post('/auth/verify', async (req, res) => {
    res.json(await signIn(context, req.body));
  });

  router.post('/auth/sign-out', async (req, res) => {
    await revokeSession(context, req.sessionToken);
    res.status(204).end();
  });

  return router;
}
