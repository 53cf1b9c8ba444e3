import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {buildImage, insertOperator} from '../support/factories.js';
import {downloadFile, postListingPhoto} from '../support/fileRequests.js';
import {readBody, requestAsGuest} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const uploadPhoto = async imageBytes =>
  readBody(postListingPhoto(await insertOperator(), imageBytes));

const fetchMetadata = async url =>
  sharp((await downloadFile(url)).body).metadata();

describe('listing photos', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'accepts %s content under any file name',
    async format => {
      const photo = await uploadPhoto(await buildImage({format}));

      expect(await fetchMetadata(photo.url)).toMatchObject({format: 'jpeg'});
    },
  );

  it.each(['url', 'thumbnailUrl'])(
    'serves %s to guests as immutable',
    async urlField => {
      const photo = await uploadPhoto(await buildImage());

      const response = await downloadFile(photo[urlField]);

      expect(response.headers).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': 'public, max-age=31536000, immutable',
      });
    },
  );

  it('does not let a cache keep a 404', async () => {
    const response = await requestAsGuest().get(`/photos/${randomUUID()}/full`);

    expect(response).toMatchObject({
      status: 404,
      headers: {'cache-control': 'no-store'},
    });
  });

  it('stores a photo with EXIF orientation 6 upright and without metadata', async () => {
    const imageBytes = await sharp(await buildImage({width: 400, height: 300}))
      .withMetadata({orientation: 6})
      .toBuffer();

    const photo = await uploadPhoto(imageBytes);

    const {width, height, exif} = await fetchMetadata(photo.url);
    expect({width, height, exif}).toEqual({
      width: 300,
      height: 400,
      exif: undefined,
    });
  });

  it('keeps the thumbnail under 40 KB when every pixel differs from its neighbours', async () => {
    const noise = {type: 'gaussian', mean: 128, sigma: 60};
    const imageBytes = await sharp({
      create: {width: 640, height: 400, channels: 3, noise},
    })
      .png()
      .toBuffer();

    const photo = await uploadPhoto(imageBytes);

    const thumbnail = await downloadFile(photo.thumbnailUrl).expect(200);
    expect(thumbnail.body.length).toBeLessThan(40_000);
  });
});
