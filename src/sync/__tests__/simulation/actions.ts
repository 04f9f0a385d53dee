import { addLibraryMedia } from '../../../../dev/testing/libraryMedia';
import {
  canDeleteComment,
  canEditStep,
  isAuthor,
} from '../../../domain/permissions';
import { createId } from '../..';
import { createBytes, STEP_FIELDS } from '../scenario';

/** What users were told is saved, and what they asked to delete. */
export class Expectations {
  /** Entries are {stepId, recordId, isPresent(database)}. */
  saved = [];
  deletionRequestedIds = new Set();
  deletionConfirmedIds = new Set();
  private markerCount = 0;

  /** A value that no other write has. */
  createMarker() {
    this.markerCount += 1;
    return this.markerCount;
  }

  async trackDeletion(recordId, deleteRecord) {
    this.deletionRequestedIds.add(recordId);
    await deleteRecord();
    this.deletionConfirmedIds.add(recordId);
  }
}

function listWords(text) {
  return text.split(' ').filter(Boolean);
}

function pickEditableStep({ device, random }) {
  const { viewer, steps } = device.getTripState();
  return random.pickElement(steps.filter(step => canEditStep(viewer, step)));
}

/** Ignores the refusal of a step that a sync removed while the command waited. */
async function editStep({ device }, step, command) {
  try {
    await command();
  } catch (error) {
    if (device.getSteps().some(({ id }) => id === step.id)) {
      throw error;
    }
  }
}

async function addMediaTo(context, step) {
  const { device, expectations, random } = context;
  const bytes = createBytes(
    20 + random.nextInteger(60_000),
    expectations.createMarker(),
  );
  const kind = random.pickElement(['photo', 'photo', 'video']);
  const newMedia = addLibraryMedia(device.services.photoLibrary, {
    bytes,
    kind,
  });
  await editStep(context, step, async () => {
    const [recordId] = await device.client.steps.addMedia(
      device.tripId,
      step.id,
      [newMedia],
    );
    expectations.saved.push({
      stepId: step.id,
      recordId,
      isPresent: ({ media }) =>
        media.has(recordId) &&
        !media.get(recordId).isDeleted &&
        bytes.equals(media.get(recordId).bytes),
    });
  });
}

async function createStep(context) {
  const { device, expectations, random } = context;
  if (!isAuthor(device.getTripState().viewer)) {
    return;
  }
  const stepId = createId();
  const takenAt = new Date(expectations.createMarker() * 60_000).toISOString();
  await device.client.steps.createStep(
    device.tripId,
    { ...STEP_FIELDS, takenAt },
    { stepId },
  );
  expectations.saved.push({
    stepId,
    recordId: stepId,
    isPresent: ({ steps }) => steps.get(stepId)?.isDeleted === false,
  });
  for (let count = random.nextInteger(3); count > 0; count -= 1) {
    await addMediaTo(context, { id: stepId });
  }
}

async function appendWord(context) {
  const { device, expectations } = context;
  const step = pickEditableStep(context);
  if (!step) {
    return;
  }
  const word = `word${expectations.createMarker()}`;
  const releaseHold = device.client.steps.holdStep(step.id);
  await editStep(context, step, async () => {
    await device.client.steps.updateStep(device.tripId, step.id, {
      text: `${step.text} ${word}`,
    });
    expectations.saved.push({
      stepId: step.id,
      recordId: word,
      isPresent: ({ steps }) =>
        listWords(steps.get(step.id).text).includes(word),
    });
  });
  releaseHold();
}

async function addMedia(context) {
  const step = pickEditableStep(context);
  await (step && addMediaTo(context, step));
}

async function reorderMedia(context) {
  const { client, tripId } = context.device;
  const step = pickEditableStep(context);
  await (step &&
    client.steps.reorderMedia(
      tripId,
      step.id,
      step.media.map(({ id }) => id).reverse(),
    ));
}

async function removeMedia(context) {
  const { device, expectations, random } = context;
  const step = pickEditableStep(context);
  const media = random.pickElement(step?.media ?? []);
  await (media &&
    expectations.trackDeletion(media.id, () =>
      device.client.steps.removeMedia(device.tripId, step.id, media.id),
    ));
}

async function deleteStep(context) {
  const { device, expectations } = context;
  const step = pickEditableStep(context);
  await (step &&
    expectations.trackDeletion(step.id, () =>
      device.client.steps.deleteStep(device.tripId, step.id),
    ));
}

async function addComment({ device, expectations, random }) {
  const step = random.pickElement(device.getSteps());
  if (step) {
    const recordId = await device.client.comments.addComment(
      device.tripId,
      step.id,
      `comment${expectations.createMarker()}`,
    );
    expectations.saved.push({
      stepId: step.id,
      recordId,
      isPresent: ({ comments }) => comments.get(recordId)?.isDeleted === false,
    });
  }
}

async function deleteComment({ device, expectations, random }) {
  const { viewer, steps } = device.getTripState();
  const comments = steps
    .flatMap(({ id }) => device.getComments(id))
    .filter(comment => canDeleteComment(viewer, comment));
  const comment = random.pickElement(comments);
  await (comment &&
    expectations.trackDeletion(comment.id, () =>
      device.client.comments.deleteComment(device.tripId, comment.id),
    ));
}

/** Keeps the words of both versions, so that no word may ever be lost. */
export async function resolveConflicts({ device }) {
  for (const { id } of device.getSteps()) {
    const conflict = device.client.selectors.outbox.getEditConflict(
      device.tripId,
      id,
    );
    if (conflict) {
      const words = new Set(
        listWords(`${conflict.serverText} ${conflict.localText}`),
      );
      await device.client.outbox.resolveConflict(id, [...words].join(' '));
    }
  }
}

/** An action's weight is the number of times it is listed. */
export const ACTIONS = [
  ...[createStep, createStep, createStep, deleteStep],
  ...[appendWord, appendWord, appendWord, appendWord, resolveConflicts],
  ...[addMedia, addMedia, reorderMedia, removeMedia],
  ...[addComment, addComment, deleteComment],
];
