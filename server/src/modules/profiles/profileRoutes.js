import {Router} from 'express';
import {getUploadedBytes} from '../files/uploads.js';
import {
  removeProfilePhoto,
  serializeProfile,
  setProfilePhoto,
  updateProfile,
} from './profileService.js';
import {
  editSavedPassenger,
  listSavedPassengers,
  removeSavedPassenger,
  savePassenger,
} from './savedPassengerService.js';

export function createProfileRoutes(context) {
  const router = Router();

  router.get('/me', (req, res) => {
    res.json(serializeProfile(context, req.profile));
  });

  router.patch('/me', async (req, res) => {
    res.json(await updateProfile(context, req.profile, req.body));
  });

  router.post('/me/photo', async (req, res) => {
    res.json(
      await setProfilePhoto(
        context,
        req.profile,
        getUploadedBytes(req, 'photo'),
      ),
    );
  });

  router.delete('/me/photo', async (req, res) => {
    res.json(await removeProfilePhoto(context, req.profile));
  });

  router.get('/me/passengers', async (req, res) => {
    res.json({items: await listSavedPassengers(context, req.profile)});
  });

  router.post('/me/passengers', async (req, res) => {
    res.status(201).json(await savePassenger(context, req.profile, req.body));
  });

  router.put('/me/passengers/:id', async (req, res) => {
    res.json(
      await editSavedPassenger(context, req.profile, req.params.id, req.body),
    );
  });

  router.delete('/me/passengers/:id', async (req, res) => {
    await removeSavedPassenger(context, req.profile, req.params.id);
    res.status(204).end();
  });

  return router;
}
