import {describe, expect, it} from 'vitest';
import {buildImage, insertTraveller} from '../support/factories.js';
import {downloadFile, postProfilePhoto} from '../support/fileRequests.js';
import {readBody} from '../support/requests.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function createSignedUrl() {
  const profile = await readBody(
    postProfilePhoto(await insertTraveller(), await buildImage()),
  );
  return new URL(profile.photoUrl);
}

describe('signed URLs', () => {
  it('serves a private image without a token, and forbids caching it', async () => {
    const response = await downloadFile(await createSignedUrl());

    expect(response).toMatchObject({
      status: 200,
      headers: {'cache-control': 'no-store'},
    });
  });

  it.each([
    [10, 200],
    [20, 401],
  ])('answers after %i minutes with %i', async (ageMinutes, expectedStatus) => {
    const url = await createSignedUrl();
    testContext.clock.advanceTime(ageMinutes, 'minutes');

    const response = await downloadFile(url);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['no signature', query => query.delete('signature')],
    ['another signature', query => query.set('signature', 'a'.repeat(64))],
    ['a later expiry', query => query.set('expires', '9999999999')],
  ])('refuses a URL with %s', async (_, changeQuery) => {
    const url = await createSignedUrl();
    changeQuery(url.searchParams);

    const response = await downloadFile(url);

    expect(response.status).toBe(401);
  });

  it("refuses another file's signature", async () => {
    const url = await createSignedUrl();
    url.search = (await createSignedUrl()).search;

    const response = await downloadFile(url);

    expect(response.status).toBe(401);
  });
});
