import { createPhoto, expect, test } from './support';

test('a device stays signed in across a restart', async ({
  ownerDevice,
  trip,
}) => {
  await ownerDevice.restart();

  await expect(ownerDevice.getText(trip.title)).toBeVisible();
});

test('airplane mode stops all requests to the server', async ({
  ownerDevice,
  server,
  trip,
}) => {
  await ownerDevice.setAirplaneMode(true);
  await ownerDevice.restart();
  server.gateway.reset();

  await ownerDevice.getText(trip.title).tap();
  await ownerDevice.runBackgroundSync();

  expect(server.gateway.requests).toEqual([]);
});

test('the map exposes its markers and route', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  const positions = [
    { lat: 45.4, lon: 12.3 },
    { lat: 41.9, lon: 12.5 },
  ];
  for (const [index, position] of positions.entries()) {
    await ownerApi.createStep(trip.id, {
      ...position,
      takenAt: `2026-06-0${index + 1}T10:00:00Z`,
      media: [await createPhoto()],
    });
  }

  await ownerDevice.getText(trip.title).tap();

  await expect.poll(() => ownerDevice.getRoute()).toEqual(positions);
  await expect(ownerDevice.mapMarkers).toHaveCount(2);
});

test('the monitor reports a console warning', async ({ device, monitor }) => {
  await device.page.evaluate(() => console.warn('Planted warning'));

  expect(monitor.listProblems()).toEqual([
    expect.stringContaining('Planted warning'),
  ]);
  monitor.allowMessage(/Planted warning/);
});

test('the monitor reports a request to a host that is not allowed', async ({
  device,
  monitor,
  server,
}) => {
  const directUrl = `http://127.0.0.1:${server.environment.PORT}/health`;

  await device.page.goto(directUrl);

  expect(monitor.listProblems()).toContain(
    `Request to an unexpected host: ${directUrl}`,
  );
  monitor.allowHost(directUrl);
  monitor.allowFailedRequests();
});
