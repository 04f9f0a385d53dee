import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/in-memory-server';
import { getRouteName } from '../../../../dev/testing/navigation';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createOwnerWithTrip,
  STEP_FIELDS,
} from '../../../../dev/testing/scenarios';
import {
  openTab,
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';

const EMPTY_TEXT = 'Everything is uploaded';

setUpFakeTimers();

let owner;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
});

async function openOutboxWithStep(fields = STEP_FIELDS) {
  await owner.client.steps.createStep(owner.tripId, fields);
  await renderApp(owner.services);
  await openTab('Settings');
  await pressButton('Outbox');
}

function refuseStepWrites(code) {
  owner.server.setFault(({ path }) =>
    path.startsWith('/steps/') ? createErrorResponse(code) : null,
  );
}

test('a step written offline waits, then uploads by itself', async () => {
  owner.services.network.setState({ isConnected: false });
  await openOutboxWithStep();
  expect(screen.getByText('On this phone')).toBeOnTheScreen();

  await runAndSettle(() =>
    owner.services.network.setState({ isConnected: true }),
  );

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a refused step shows the reason', async () => {
  refuseStepWrites('permission_denied');

  await openOutboxWithStep();

  expect(
    screen.getByText('You are not allowed to do this on this trip.'),
  ).toBeOnTheScreen();
});

test('a step whose trip is gone names the cause', async () => {
  refuseStepWrites('not_found');

  await openOutboxWithStep();

  expect(screen.getByText(/^Its trip or step was deleted/)).toBeOnTheScreen();
});

test('Retry sends a failed step', async () => {
  refuseStepWrites('permission_denied');
  await openOutboxWithStep();
  owner.server.setFault(null);

  await pressButton('Retry');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('the text of a refused step can be copied', async () => {
  refuseStepWrites('not_found');
  await openOutboxWithStep({ ...STEP_FIELDS, text: 'Up the dome' });

  await pressButton('Copy text');

  expect(await owner.services.clipboard.getText()).toBe('Up the dome');
});

test('discarding asks first', async () => {
  owner.services.network.setState({ isConnected: false });
  await openOutboxWithStep();

  await pressButton('Discard: New step, Florence');
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  await pressButton('Discard');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a step without a position leads to the location picker', async () => {
  await openOutboxWithStep({ ...STEP_FIELDS, position: null });

  await pressButton('Set location');

  expect(getRouteName()).toBe('LocationPicker');
});

test('a text conflict leads to both versions', async () => {
  const stepId = await owner.client.steps.createStep(owner.tripId, STEP_FIELDS);
  await owner.client.outbox.flushOutbox();
  refuseStepWrites('edit_conflict');
  await owner.client.steps.updateStep(owner.tripId, stepId, { text: 'Mine' });
  await renderApp(owner.services);
  await openTab('Settings');
  await pressButton('Outbox');

  await pressButton('Compare');

  expect(getRouteName()).toBe('EditConflict');
});

test('reports the steps that a restored server had lost', async () => {
  const backup = owner.server.createBackup();
  await owner.client.steps.createStep(owner.tripId, STEP_FIELDS);
  await owner.client.outbox.flushOutbox();
  await owner.client.trips.refreshTrip(owner.tripId);
  owner.server.restoreBackup(backup);
  await owner.client.trips.refreshTrip(owner.tripId);
  await renderApp(owner.services);
  await openTab('Settings');

  await pressButton('Outbox');

  expect(
    screen.getByText('1 step was sent again from this phone.'),
  ).toBeOnTheScreen();
});
