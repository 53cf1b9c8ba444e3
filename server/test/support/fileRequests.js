import supertest from 'supertest';
import {requestAs} from './requests.js';

export const postProfilePhoto = (traveller, imageBytes) =>
  requestAs(traveller)
    .post('/me/photo')
    .attach('photo', imageBytes, 'photo.jpg');

export const postListingPhoto = (operator, imageBytes) =>
  requestAs(operator).post('/photos').attach('photo', imageBytes, 'photo.jpg');

/** Requests an absolute URL without a token. The response's `body` is a Buffer. */
export function downloadFile(url) {
  const {origin, pathname, search} = new URL(url);
  return supertest(origin)
    .get(pathname + search)
    .responseType('blob');
}
