import {Router} from 'express';
import {NotFoundError} from '../../lib/errors.js';
import {getPhotoKey, storeListingPhoto} from './listingPhotoService.js';
import {getUploadedBytes} from './uploads.js';

const IMMUTABLE_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
};

export function createFileRoutes(context) {
  const router = Router();

  function sendStoredFile(res, next, {key, headers}) {
    res.sendFile(
      key,
      {root: context.fileStorage.rootDirectory, headers},
      error => {
        if (error && error.code !== 'ECONNABORTED') {
          // The original error of a missing file names its absolute path.
          next(
            error.code === 'ENOENT' ? new NotFoundError('file', key) : error,
          );
        }
      },
    );
  }

  router.post('/photos', async (req, res) => {
    res
      .status(201)
      .json(await storeListingPhoto(context, getUploadedBytes(req, 'photo')));
  });

  router.get('/photos/:id/:variant', (req, res, next) => {
    sendStoredFile(res, next, {
      key: getPhotoKey(req.params.id, req.params.variant),
      headers: IMMUTABLE_HEADERS,
    });
  });

  router.get('/files/:directory/:fileName', (req, res, next) => {
    sendStoredFile(res, next, {
      key: `${req.params.directory}/${req.params.fileName}`,
    });
  });

  return router;
}
