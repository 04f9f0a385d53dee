import { screen } from '@testing-library/react-native';

import {
  createJournal,
  openApp,
  setUpJournalTests,
} from '../../../../dev/testing/journalScenario';
import { openRoute } from '../../../../dev/testing/navigation';
import {
  pressButton,
  runAndSettle,
  typeText,
} from '../../../../dev/testing/screenActions';
import { revokeShareLink } from '../../../api';

setUpJournalTests();

const FIELD_LABEL = 'Write a comment';

let journal;
let stepId;
let follower;

beforeEach(async () => {
  journal = await createJournal();
  stepId = await journal.addStep(1, { placeName: 'Brienz' });
  follower = await journal.addFollower('Mia');
  await follower.client.trips.refreshTrip(journal.tripId);
});

async function openComments(device) {
  await openApp(device);
  await openRoute('Story', {
    tripId: journal.tripId,
    stepId,
    showsComments: true,
  });
}

function addComment({ client }, text) {
  return runAndSettle(() =>
    client.comments.addComment(journal.tripId, stepId, text),
  );
}

async function sendComment(text) {
  await typeText(FIELD_LABEL, text);
  await pressButton('Send comment');
}

function listServerTexts() {
  return [...journal.server.database.comments.values()]
    .filter(comment => !comment.isDeleted)
    .map(comment => comment.text);
}

/** A closing sheet stays mounted, since its animation needs a native layout. */
function getFieldText() {
  return screen.getAllByLabelText(FIELD_LABEL).at(-1).props.value;
}

function readDraft() {
  return follower.client.comments.readDraft(journal.tripId, stepId);
}

describe('writing', () => {
  beforeEach(() => openComments(follower));

  test('sends the trimmed text and clears the field', async () => {
    await sendComment(' <b>すごい</b> 🍋\n');
    expect(listServerTexts()).toEqual(['<b>すごい</b> 🍋']);
    expect(getFieldText()).toBe('');
  });

  test.each([
    ['blank', '  ', 'Write something first.'],
    ['too long', '🍋'.repeat(1001), 'Use at most 1,000 characters.'],
  ])('refuses %s text and keeps it', async (_name, text, message) => {
    await sendComment(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getFieldText()).toBe(text);
  });

  test('keeps the text when the phone cannot store it', async () => {
    jest
      .spyOn(follower.services.storage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    await sendComment('Wow');
    expect(getFieldText()).toBe('Wow');
  });

  test('keeps a draft after the story closes', async () => {
    await typeText(FIELD_LABEL, 'Half a thou');
    await openRoute('Tabs');
    await openRoute('Story', {
      tripId: journal.tripId,
      stepId,
      showsComments: true,
    });
    expect(getFieldText()).toBe('Half a thou');
  });

  test('keeps a draft after the app quits', async () => {
    await typeText(FIELD_LABEL, 'Half a thou');

    screen.unmount();
    await openComments({ ...follower, services: { ...follower.services } });

    expect(getFieldText()).toBe('Half a thou');
  });

  test('stores no draft of a sent comment', async () => {
    await sendComment('Wow');

    expect(await readDraft()).toBe('');
  });

  test('stores no draft of a forgotten trip', async () => {
    await typeText(FIELD_LABEL, 'Half a thou');

    await runAndSettle(() =>
      follower.client.following.forgetTrip(journal.tripId),
    );

    expect(await readDraft()).toBe('');
  });

  test('works offline and sends on reconnect', async () => {
    const { network } = follower.services;
    await runAndSettle(() => network.setState({ isConnected: false }));
    await sendComment('Wow');
    expect(screen.getByText('On this phone')).toBeOnTheScreen();
    await runAndSettle(() => network.setState({ isConnected: true }));
    expect(listServerTexts()).toEqual(['Wow']);
  });

  test('can be retried after the server refused it', async () => {
    const refusal = {
      status: 400,
      body: { code: 'validation_error', message: 'Refused' },
    };
    journal.server.setFault(request =>
      request.method === 'PUT' ? refusal : null,
    );
    await sendComment('Wow');
    journal.server.setFault(null);
    await pressButton('Retry');
    expect(listServerTexts()).toEqual(['Wow']);
  });

  test('ends with the link', async () => {
    const { owner, tripId } = journal;
    await runAndSettle(() =>
      revokeShareLink(owner.client.getTripAccess(tripId).api, tripId),
    );
    expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
    expect(
      screen.getByText(/You can read comments, but not write/),
    ).toBeOnTheScreen();
  });
});

test('comments arrive live, oldest first', async () => {
  await addComment(follower, 'First');
  await openComments(follower);
  await addComment(journal.owner, 'Second');
  expect(
    screen.getAllByText(/^(First|Second)$/).map(text => text.props.children),
  ).toEqual(['First', 'Second']);
});

test("a follower with an author's name is not marked as a traveller", async () => {
  await addComment(await journal.addFollower('Ana'), 'It is me');
  await addComment(journal.owner, 'It is not');
  await openComments(follower);
  expect(screen.getAllByText('Ana')).toHaveLength(2);
  expect(screen.getAllByText('Traveller')).toHaveLength(1);
});

describe('deleting', () => {
  beforeEach(async () => {
    await addComment(follower, 'Wow');
    await addComment(journal.owner, 'Thanks');
  });

  test('is offered to a follower only for their own comment', async () => {
    await openComments(follower);
    expect(
      screen.getByLabelText('Delete the comment by Mia'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete the comment by Ana')).toBeNull();
  });

  test("lets an author remove a follower's comment", async () => {
    await openComments(journal.owner);
    await pressButton('Delete the comment by Mia');
    await pressButton('Delete');
    expect(listServerTexts()).toEqual(['Thanks']);
  });
});
