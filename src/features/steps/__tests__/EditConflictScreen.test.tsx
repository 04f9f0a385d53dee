import { connectOwner, createFakeServices } from '../../../../dev/fakes';
import { AuthorApp } from '../../../../dev/testing/AuthorApp';
import {
  pressButton,
  pressChoice,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

/** The step says "Theirs" on the server and "Mine" on this phone. */
async function createConflict(app) {
  const { client, server, services, tripId } = app;
  const stepId = await app.createSentStep();
  services.network.setState({ isConnected: false });
  await client.steps.updateStep(tripId, stepId, { text: 'Mine' });

  const other = await connectOwner(createFakeServices({ server }), server);
  await other.trips.refreshAll();
  await other.trips.refreshTrip(tripId);
  await other.steps.updateStep(tripId, stepId, { text: 'Theirs' });
  await other.outbox.flushOutbox();
  other.stop();

  services.network.setState({ isConnected: true });
  await client.outbox.flushOutbox();
  return stepId;
}

test.each([
  [/^Your version/, 'Keep your version', 'Mine'],
  [/^Their version/, 'Keep their version', 'Theirs'],
  [/^Both/, 'Keep both', 'Mine\n\nTheirs'],
])('choosing %s resolves the conflict', async (choice, action, text) => {
  const app = new AuthorApp();
  await app.signInWithTrip();
  const stepId = await createConflict(app);
  await app.start();
  await app.openScreen('StepEditor', { stepId });

  await pressButton('Review');
  await pressChoice('radio', choice);
  await pressButton(action);

  expect(app.listSteps()).toMatchObject([{ text, syncState: 'synced' }]);
});
