import { randomUUID } from 'node:crypto';

import * as requests from '../../src/api';
import { MS_PER_MINUTE } from '../../src/domain/days';
import type { ApiAuthor, MediaFile, NewStep } from '../api/ApiAuthor';
import type { ApiUser } from '../api/ApiUser';
import { ICELAND, ITALY, JAPAN, type Itinerary } from '../fixtures/itineraries';
import { loadDemoPicture, loadNearbyPhoto } from '../pictures/demoMedia';
import { writeExif } from '../pictures/exif';
import { renderVideo } from '../pictures/renderVideo';
import { hasFfmpeg } from '../stack/prerequisites';
import { addDays, getDateDaysAgo } from './dates';
import { COAUTHOR_NAME } from './logins';

const FOLLOWER_NAMES = ['Mia', 'Grandma Rose', 'Tomás'];
const COMMENTS = [
  'That view! Wish I were there.',
  'I showed this one to the whole choir. Eat properly, both of you.',
  'Adding this to my list right now 😍',
];
const REPLY = 'Come along next time!';

interface DemoTrip {
  itinerary: Itinerary;
  startDate: string;
  dayCount: number;
  hasCoauthor: boolean;
}

const DEMO_TRIPS: DemoTrip[] = [
  {
    itinerary: ICELAND,
    startDate: '2025-09-18',
    dayCount: 10,
    hasCoauthor: false,
  },
  {
    itinerary: JAPAN,
    startDate: '2025-11-08',
    dayCount: 16,
    hasCoauthor: false,
  },
  {
    itinerary: ITALY,
    startDate: getDateDaysAgo(13),
    dayCount: 21,
    hasCoauthor: true,
  },
];

async function createStepFields(
  { itinerary, startDate }: DemoTrip,
  stepIndex: number,
): Promise<NewStep> {
  const { utcOffsetMinutes, steps } = itinerary;
  const { day, placeName, position, scene, text } = steps[stepIndex]!;
  const localMinutes = 8 * 60 + stepIndex * 73;
  const takenAt = new Date(
    Date.parse(addDays(startDate, day - 1)) +
      (localMinutes - utcOffsetMinutes) * MS_PER_MINUTE,
  ).toISOString();

  const media: MediaFile[] = [];
  for (let order = 0; order < 3 - (stepIndex % 3); order++) {
    const picture =
      (await loadNearbyPhoto(position, order)) ??
      (await loadDemoPicture({
        seed: `${placeName}-${order}`,
        scene,
        ...(order === 1 ? { width: 1600, height: 1067 } : {}),
      }));
    const bytes = writeExif(picture, { takenAt, utcOffsetMinutes, position });
    media.push({ fileName: `${placeName}-${order}.jpg`, kind: 'photo', bytes });
  }
  if (itinerary === ITALY && scene === 'coast' && hasFfmpeg()) {
    const bytes = await renderVideo({ seed: placeName, takenAt });
    media.push({ fileName: `${placeName}.mp4`, kind: 'video', bytes });
  }
  return { ...position, placeName, takenAt, utcOffsetMinutes, text, media };
}

async function addReactions(
  stepId: string,
  stepIndex: number,
  author: ApiAuthor,
  followers: ApiUser[],
): Promise<void> {
  for (const follower of followers.slice(stepIndex % 2)) {
    await requests.recordView(follower.api, stepId, {
      deviceId: randomUUID(),
      day: getDateDaysAgo(0),
    });
  }
  if (stepIndex % 2 === 0) {
    const followerIndex = stepIndex % followers.length;
    await followers[followerIndex]!.addComment(
      stepId,
      COMMENTS[followerIndex]!,
    );
    if (followerIndex !== 1) {
      await author.addComment(stepId, REPLY);
    }
  }
}

async function seedTrip(owner: ApiAuthor, demoTrip: DemoTrip): Promise<void> {
  const { itinerary, startDate, dayCount, hasCoauthor } = demoTrip;
  const trip = await owner.createTrip({
    title: itinerary.title,
    description: itinerary.description,
    startDate,
    endDate: addDays(startDate, dayCount - 1),
  });
  const coauthor = hasCoauthor
    ? await owner.addCoauthor(trip.id, COAUTHOR_NAME)
    : null;
  const followers = await Promise.all(
    FOLLOWER_NAMES.map(name => owner.addFollower(trip.id, name)),
  );
  for (const stepIndex of itinerary.steps.keys()) {
    const author = coauthor && stepIndex % 3 === 0 ? coauthor : owner;
    const fields = await createStepFields(demoTrip, stepIndex);
    const step = await author.createStep(trip.id, fields);
    await addReactions(step.id, stepIndex, author, followers);
  }
}

/** Creates three trips through the public API; one of them is still running. */
export async function seedDemoTrips(owner: ApiAuthor): Promise<void> {
  await Promise.all(DEMO_TRIPS.map(demoTrip => seedTrip(owner, demoTrip)));
}
