import {Router} from 'express';
import {
  createManifestLink,
  exportManifest,
  getManifest,
} from './manifestService.js';
import {
  createSalesLink,
  exportSalesReport,
  getSalesReport,
} from './salesService.js';

export function createReportRoutes(context) {
  const router = Router();

  router.get('/voyages/:id/manifest', async (req, res) => {
    res.json({items: await getManifest(context, req.params.id)});
  });

  router.post('/voyages/:id/manifest-export', async (req, res) => {
    res.json(await createManifestLink(context, req.profile, req.params.id));
  });

  router.get('/exports/:language/manifests/:id', async (req, res) => {
    const file = await exportManifest(
      context,
      req.params.id,
      req.params.language,
    );
    res.attachment(file.fileName).send(file.bytes);
  });

  router.get('/reports/sales', async (req, res) => {
    res.json(await getSalesReport(context, req.query));
  });

  router.post('/reports/sales-export', (req, res) => {
    res.json(createSalesLink(context, req.profile, req.body));
  });

  router.get('/exports/:language/sales/:from/:to', async (req, res) => {
    const file = await exportSalesReport(context, req.params);
    res.attachment(file.fileName).send(file.bytes);
  });

  return router;
}
