import { setUpFakeTimers } from '../../../../dev/testing/fakeTimers';
import { advanceTime, createScenario } from '../scenario';
import { ACTIONS, Expectations, resolveConflicts } from './actions';
import { CrashingDevice } from './CrashingDevice';
import { Random } from './Random';

setUpFakeTimers();

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 200);
const TURN_COUNT = 60;
const MAX_CHUNK_BYTES = 20_000;

function pickFault(random, request) {
  if (request.body?.length > MAX_CHUNK_BYTES) {
    return { status: 413, body: '<html>' };
  }
  const delay = { delayMs: random.nextInteger(8000) };
  const faults = [
    'drop',
    'timeout',
    'lose-reply',
    'lose-reply',
    'duplicate',
    delay,
    delay,
    { status: 502, body: '<html>' },
  ];
  return random.nextBoolean(0.3) ? random.pickElement(faults) : null;
}

async function playTurn(device, random, expectations) {
  const { network } = device.hardware;
  if (!device.process.isAlive) {
    device.launchApp();
  }
  if (random.nextBoolean(0.15)) {
    device.crashAfterCalls(random.nextInteger(random.pickElement([8, 120])));
  }
  if (random.nextBoolean(network.state.isConnected ? 0.1 : 0.3)) {
    network.setState({ isConnected: !network.state.isConnected });
  }
  if (device.isIdle && device.getTripState().status === 'ready') {
    device.runCommand(() =>
      random.pickElement(ACTIONS)({ device, random, expectations }),
    );
  }
  await advanceTime(
    random.nextInteger(random.pickElement([100, 3000, 20_000])),
  );
}

/** Does what users must do by hand: choose a text, and discard writes to deleted records. */
async function attendToOutbox(device) {
  await resolveConflicts({ device });
  for (const entry of device
    .getEntries()
    .filter(({ failureCode }) => failureCode === 'not_found')) {
    await device.client.outbox.discardItem(entry.id);
  }
}

async function runUntilStable(devices, server) {
  server.setFault(null);
  for (const device of devices) {
    device.crashAfterCalls(Infinity);
    if (!device.process.isAlive) {
      device.launchApp();
    }
    device.hardware.network.setState({ isConnected: true });
  }
  await advanceTime(150_000);
  for (
    let round = 0;
    round < 10 && devices.some(device => device.getEntries().length > 0);
    round += 1
  ) {
    devices.forEach(device => device.runCommand(() => attendToOutbox(device)));
    await advanceTime(150_000);
  }
}

function describeDevice(device) {
  return device.getSteps().map(({ id, text, media, syncState }) => ({
    id,
    text,
    syncState,
    mediaIds: media.map(medium => medium.id),
    commentIds: device
      .getComments(id)
      .map(comment => comment.id)
      .sort(),
  }));
}

function listLiveRows(table) {
  return [...table.values()].filter(row => !row.isDeleted);
}

function describeServer({ steps, media, comments }) {
  return listLiveRows(steps)
    .sort((left, right) => left.takenAt.localeCompare(right.takenAt))
    .map(({ id, text }) => ({
      id,
      text,
      syncState: 'synced',
      mediaIds: listLiveRows(media)
        .filter(row => row.stepId === id)
        .sort(
          (left, right) =>
            left.order - right.order || (left.id < right.id ? -1 : 1),
        )
        .map(row => row.id),
      commentIds: listLiveRows(comments)
        .filter(row => row.stepId === id)
        .map(row => row.id)
        .sort(),
    }));
}

function expectNothingLostOrDoubled(
  database,
  { saved, deletionRequestedIds, deletionConfirmedIds },
) {
  const { steps, media, comments } = database;
  const lostIds = saved
    .filter(
      ({ stepId, recordId }) =>
        !deletionRequestedIds.has(stepId) &&
        !deletionRequestedIds.has(recordId),
    )
    .filter(({ isPresent }) => !isPresent(database))
    .map(({ recordId }) => recordId);
  const liveRows = describeServer(database).flatMap(
    ({ id, mediaIds, commentIds }) => [id, ...mediaIds, ...commentIds],
  );
  const markers = [
    ...[...steps.values()].map(step => step.takenAt),
    ...[...media.values()].map(medium => medium.sha256),
    ...[...comments.values()].map(comment => comment.text),
  ];

  expect(lostIds).toEqual([]);
  expect(liveRows.filter(id => deletionConfirmedIds.has(id))).toEqual([]);
  expect(markers).toEqual([...new Set(markers)]);
}

const SEEDS = Array.from(
  { length: SEED_COUNT },
  (_, index) => FIRST_SEED + index,
);

it.each(SEEDS)(
  'two authors and a follower converge with seed %i',
  async seed => {
    const random = new Random(seed);
    const expectations = new Expectations();
    const { server, owner, addCoauthor, addFollower } = await createScenario({
      syncPageSize: 3,
    });
    const devices = [owner, await addCoauthor(), await addFollower()].map(
      device => new CrashingDevice(device, random),
    );
    devices.forEach(device => device.launchApp());
    server.setFault(request => pickFault(random, request));

    for (let turn = 0; turn < TURN_COUNT; turn += 1) {
      await playTurn(random.pickElement(devices), random, expectations);
    }
    await runUntilStable(devices, server);

    expectNothingLostOrDoubled(server.database, expectations);
    const expectedSteps = describeServer(server.database);
    for (const device of devices) {
      expect(device.commandError).toBeUndefined();
      expect(device.getEntries()).toEqual([]);
      expect(describeDevice(device)).toEqual(expectedSteps);
      expect(
        await device.hardware.fileSystem.listFiles('pending-media'),
      ).toEqual([]);

      device.hardware.network.setState({ isConnected: false });
      device.launchApp();
      await advanceTime(10_000);
      expect(describeDevice(device)).toEqual(expectedSteps);
    }
  },
);
