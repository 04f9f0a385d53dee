import { listTrips } from '../src/api';
import { createPhoto, expect, test } from './support';

test('an HTML page replaces the reply without reaching the server', async ({
  ownerApi,
  server,
}) => {
  server.gateway.setFault(() => ({ type: 'htmlPage', status: 502 }));

  await expect(ownerApi.createTrip()).rejects.toMatchObject({ status: 502 });

  server.gateway.setFault(null);
  expect(await listTrips(ownerApi.api)).toEqual([]);
});

test('a lost reply leaves the write applied', async ({ ownerApi, server }) => {
  server.gateway.setFault(() => ({ type: 'loseReply' }));

  await expect(ownerApi.createTrip()).rejects.toMatchObject({
    code: 'network',
  });

  server.gateway.setFault(null);
  expect(await listTrips(ownerApi.api)).toHaveLength(1);
});

test('a throttled transfer keeps its bytes', async ({
  ownerApi,
  server,
  trip,
}) => {
  const photo = await createPhoto({ byteSize: 200_000 });
  server.gateway.setFault(() => ({
    type: 'throttle',
    bytesPerSecond: 1_000_000,
  }));

  const step = await ownerApi.createStep(trip.id, { media: [photo] });

  const original = await ownerApi.downloadOriginal(step.media[0].id);
  expect(original.equals(photo.bytes)).toBe(true);
});
