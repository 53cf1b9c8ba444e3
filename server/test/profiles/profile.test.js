import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {buildImage, insertTraveller} from '../support/factories.js';
import {downloadFile, postProfilePhoto} from '../support/fileRequests.js';
import {readBody, requestAs} from '../support/requests.js';
import {listUploadedFiles} from '../support/storedData.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const fetchProfile = traveller => readBody(requestAs(traveller).get('/me'));
const patchProfile = (traveller, changes) =>
  requestAs(traveller).patch('/me').send(changes);

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const traveller = await insertTraveller({name: 'Sutinah', language: 'en'});

    await patchProfile(traveller, {
      language: 'id',
      notificationsEnabled: false,
    });

    expect(await fetchProfile(traveller)).toMatchObject({
      name: 'Sutinah',
      language: 'id',
      notificationsEnabled: false,
    });
  });

  it.each(["Mas'ud", 'Nur’aini', 'Sutinah', '陈美玲', 'محمد', '<b>Siti</b>'])(
    'stores the name %s unchanged',
    async name => {
      const response = await patchProfile(await insertTraveller(), {name});

      expect(response.body.name).toBe(name);
    },
  );

  it.each([
    '  Siti   Aminah\n',
    '\u200eSiti\u00a0Aminah',
    'Si\ufeffti Ami\u00adnah\u2060',
  ])('stores the pasted name %j as Siti Aminah', async name => {
    const response = await patchProfile(await insertTraveller(), {name});

    expect(response.body.name).toBe('Siti Aminah');
  });

  it.each(['', '   ', '\u200b'])('refuses the blank name %j', async name => {
    const response = await patchProfile(await insertTraveller(), {name});

    expect(response.body).toMatchObject({status: 400, params: {field: 'name'}});
  });

  it.each([{role: 'operator'}, {phone: '+6281255500199'}])(
    'does not apply %j',
    async changes => {
      const traveller = await insertTraveller();

      await patchProfile(traveller, changes);

      expect(await fetchProfile(traveller)).toMatchObject({
        role: 'traveller',
        phone: traveller.phone,
      });
    },
  );
});

describe('profile photo', () => {
  it('is served as a square JPEG', async () => {
    const imageBytes = await buildImage({
      width: 900,
      height: 600,
      format: 'png',
    });

    const {body: profile} = await postProfilePhoto(
      await insertTraveller(),
      imageBytes,
    );

    const photo = await downloadFile(profile.photoUrl);
    expect(await sharp(photo.body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 320,
      height: 320,
    });
  });

  it('deletes the previous file when it is replaced', async () => {
    const traveller = await insertTraveller();
    await readBody(postProfilePhoto(traveller, await buildImage()));

    await readBody(postProfilePhoto(traveller, await buildImage()));

    expect(await listUploadedFiles()).toHaveLength(1);
  });

  it('stays when its replacement is refused', async () => {
    const traveller = await insertTraveller();
    await readBody(postProfilePhoto(traveller, await buildImage()));

    await postProfilePhoto(traveller, Buffer.from('not an image'));

    const photo = await downloadFile((await fetchProfile(traveller)).photoUrl);
    expect(photo.status).toBe(200);
  });

  it('deletes the file when it is removed', async () => {
    const traveller = await insertTraveller();
    await readBody(postProfilePhoto(traveller, await buildImage()));

    const response = await requestAs(traveller).delete('/me/photo');

    expect(response.body.photoUrl).toBeNull();
    expect(await listUploadedFiles()).toEqual([]);
  });
});
