import {Router} from 'express';
import {searchDepartures} from './departureService.js';
import {createSchedule, previewSchedule} from './scheduleService.js';
import {
  editVoyage,
  getVoyage,
  listVoyages,
  removeVoyage,
} from './voyageService.js';
import {
  cancelVoyage,
  delayVoyage,
  resumeVoyage,
} from './voyageStatusService.js';

export function createDepartureRoutes(context) {
  const router = Router();

  router.get('/departures', async (req, res) => {
    res.json(await searchDepartures(context, req.query));
  });

  router.post('/departures', async (req, res) => {
    res.status(201).json({items: await createSchedule(context, req.body)});
  });

  router.post('/departures/preview', async (req, res) => {
    res.json({items: await previewSchedule(context, req.body)});
  });

  router.post('/departures/:id/cancellation', async (req, res) => {
    res.json(await cancelVoyage(context, req.profile, req.params.id, req.body));
  });

  router.get('/voyages', async (req, res) => {
    res.json({items: await listVoyages(context, req.query.date)});
  });

  router.get('/voyages/:id', async (req, res) => {
    res.json(await getVoyage(context, req.params.id));
  });

  router.put('/voyages/:id', async (req, res) => {
    res.json(await editVoyage(context, req.params.id, req.body));
  });

  router.delete('/voyages/:id', async (req, res) => {
    await removeVoyage(context, req.params.id);
    res.status(204).end();
  });

  router.post('/voyages/:id/delay', async (req, res) => {
    res.json(await delayVoyage(context, req.params.id, req.body));
  });

  router.post('/voyages/:id/resumption', async (req, res) => {
    res.json(await resumeVoyage(context, req.params.id, req.body));
  });

  return router;
}
