import {Router} from 'express';
import {getWeather} from './weatherService.js';

export function createWeatherRoutes(context) {
  const router = Router();

  router.get('/weather', async (req, res) => {
    res.json(await getWeather(context, req.query.area));
  });

  return router;
}
