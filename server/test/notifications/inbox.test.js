import {beforeEach, describe, expect, it, vi} from 'vitest';
import {FakePushGateway} from '../../dev/FakePushGateway.js';
import {runTransaction} from '../../src/db/transaction.js';
import {findProfileByPhone} from '../../src/modules/profiles/profileRepository.js';
import {insertTraveller} from '../support/factories.js';
import {
  fetchNotifications,
  postReview,
  readBody,
  requestAs,
} from '../support/requests.js';
import {createBookingUnderReview} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let traveller;

beforeEach(async () => {
  traveller = await insertTraveller({language: 'en'});
});

async function sendNotifications(titles) {
  for (const title of titles) {
    testContext.clock.advanceTime(1, 'minutes');
    await testContext.pushGateway.send(traveller.id, title, 'Body');
  }
}

const fetchInbox = (query = {}) =>
  readBody(requestAs(traveller).get('/notifications').query(query));

describe('PushGateway', () => {
  it("stores a notification in its recipient's inbox only", async () => {
    await testContext.pushGateway.send(traveller.id, 'Title', 'Body');

    expect(await fetchNotifications(traveller)).toMatchObject([
      {title: 'Title', body: 'Body', readAt: null},
    ]);
    expect(await fetchNotifications(await insertTraveller())).toEqual([]);
  });

  it("stores nothing when the caller's transaction rolls back", async () => {
    const transaction = runTransaction(
      testContext,
      async ({db, pushGateway}) => {
        await pushGateway.send(traveller.id, 'Title', 'Body', {client: db});
        throw new Error('simulated failure');
      },
    );

    await expect(transaction).rejects.toThrow('simulated failure');
    expect(await fetchNotifications(traveller)).toEqual([]);
  });

  it('fills the inbox while the notifications switch is off', async () => {
    await readBody(
      requestAs(traveller).patch('/me').send({notificationsEnabled: false}),
    );

    await sendNotifications(['First']);

    expect(await fetchNotifications(traveller)).toHaveLength(1);
  });

  it('registers the installation ID from PATCH /me', async () => {
    await requestAs(traveller).patch('/me').send({pushToken: 'installation-1'});

    expect(
      await findProfileByPhone(testContext.db, traveller.phone),
    ).toMatchObject({pushToken: 'installation-1'});
  });

  it('can be replaced by FakePushGateway, which records an approval', async () => {
    const {operator, payment} = await createBookingUnderReview({traveller});
    const pushGateway = new FakePushGateway();
    vi.spyOn(testContext, 'pushGateway', 'get').mockReturnValue(pushGateway);

    await postReview(operator, payment);

    expect(pushGateway.messages).toMatchObject([
      {profileId: traveller.id, title: 'Your e-ticket is ready'},
    ]);
  });
});

describe('inbox', () => {
  it('pages from the newest notification', async () => {
    await sendNotifications(['First', 'Second', 'Third']);

    const firstPage = await fetchInbox({limit: 2});
    const secondPage = await fetchInbox({
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([
      {title: 'Third'},
      {title: 'Second'},
    ]);
    expect(secondPage).toMatchObject({
      items: [{title: 'First'}],
      nextCursor: null,
    });
  });

  it('leaves a notification newer than `until` unread', async () => {
    await sendNotifications(['First', 'Second']);
    const [newest] = await fetchNotifications(traveller);
    await sendNotifications(['Third']);

    await requestAs(traveller)
      .post('/notifications/read')
      .send({until: newest.createdAt});

    expect(await fetchInbox()).toMatchObject({unreadCount: 1});
  });
});
