import {beforeEach, describe, expect, it} from 'vitest';
import {
  buildPassenger,
  buildPassengers,
  insertTraveller,
} from '../support/factories.js';
import {readBody, requestAs} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

let traveller;

beforeEach(async () => {
  traveller = await insertTraveller();
});

const postPassenger = overrides =>
  requestAs(traveller).post('/me/passengers').send(buildPassenger(overrides));

const putPassenger = ({id}, overrides) =>
  requestAs(traveller)
    .put(`/me/passengers/${id}`)
    .send(buildPassenger(overrides));

async function fetchPassengers(owner = traveller) {
  const {items} = await readBody(requestAs(owner).get('/me/passengers'));
  return items;
}

describe('saved passengers', () => {
  it.each([
    [
      {idType: 'nik', idNumber: '3525 1712 0590 0003'},
      {idNumber: '3525171205900003'},
    ],
    [{idType: 'passport', idNumber: 'a1234567'}, {idNumber: 'A1234567'}],
    [{phone: '0812-5550-0142'}, {phone: '+6281255500142'}],
    [{phone: ' '}, {phone: null}],
  ])('stores %j as %j', async (typedFields, expectedFields) => {
    await postPassenger(typedFields);

    expect(await fetchPassengers()).toMatchObject([expectedFields]);
  });

  it.each([
    ['nik', '352517120590000'],
    ['nik', '3.52517E+15'],
    ['passport', 'A1234'],
    ['passport', 'A123456789012'],
  ])('returns invalid_id_number for the %s %s', async (idType, idNumber) => {
    const response = await postPassenger({idType, idNumber});

    expect(response.body).toMatchObject({
      code: 'invalid_id_number',
      params: {field: 'idNumber'},
    });
  });

  it('keeps one passenger per ID number', async () => {
    await postPassenger({fullName: 'Siti'});

    await postPassenger({fullName: 'Siti Rahmawati'});

    expect(await fetchPassengers()).toMatchObject([
      {fullName: 'Siti Rahmawati'},
    ]);
  });

  it('does not list the passengers of another traveller', async () => {
    await readBody(postPassenger());

    expect(await fetchPassengers(await insertTraveller())).toEqual([]);
  });

  it('edits a passenger', async () => {
    const passenger = await readBody(postPassenger());

    await putPassenger(passenger, {fullName: 'Nur’aini', phone: null});

    expect(await fetchPassengers()).toMatchObject([
      {id: passenger.id, fullName: 'Nur’aini', phone: null},
    ]);
  });

  it("refuses an edit to another saved passenger's ID number", async () => {
    await postPassenger({idNumber: '3525171205900003'});
    const passenger = await readBody(
      postPassenger({idNumber: '3525171205900004'}),
    );

    const response = await putPassenger(passenger, {
      idNumber: '3525171205900003',
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: 'duplicate_id_number',
    });
  });

  it('removes a passenger', async () => {
    const passenger = await readBody(postPassenger());

    await requestAs(traveller).delete(`/me/passengers/${passenger.id}`);

    expect(await fetchPassengers()).toEqual([]);
  });

  it('returns saved_passenger_limit for passenger 51', async () => {
    await Promise.all(
      buildPassengers(50).map(passenger => readBody(postPassenger(passenger))),
    );

    const response = await postPassenger({idNumber: '9171010101900001'});

    expect(response.body).toMatchObject({
      code: 'saved_passenger_limit',
      params: {maxCount: 50},
    });
  });
});
