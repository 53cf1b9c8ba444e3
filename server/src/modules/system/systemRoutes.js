import {Router} from 'express';
import {BUSINESS_RULES} from '../../businessRules.js';

export function createSystemRoutes({db, config}) {
  const router = Router();

  router.get('/health', async (req, res) => {
    await db.query('SELECT 1');
    res.json({status: 'ok'});
  });

  router.get('/config', (req, res) => {
    res.json({
      ...BUSINESS_RULES,
      supportPhone: config.supportPhone,
      privacyUrl: `${config.publicUrl}/privacy`,
    });
  });

  return router;
}
