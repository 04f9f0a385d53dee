import * as requests from '../../../../src/api';
import { TRIP } from '../contractFixture';

export function createTripCases({ expect, expectError }) {
  return {
    'a repeated trip changes nothing': async ({ owner, tripId }) => {
      const fields = { ...TRIP, title: 'New' };

      const { title } = await requests.createTrip(owner.api, tripId, fields);

      expect(title).toBe(TRIP.title);
    },

    'an update changes a trip': async ({ owner, tripId }) => {
      const changes = { title: 'New' };

      const trip = await requests.updateTrip(owner.api, tripId, changes);

      expect(trip).toMatchObject(changes);
    },

    'a deleted trip is not found by its author': async fixture => {
      await requests.deleteTrip(fixture.owner.api, fixture.tripId);

      await expectError(fixture.getSyncPage(), 'not_found');
    },

    'a deleted trip has ended for a follower': async fixture => {
      const follower = await fixture.addFollower();

      await requests.deleteTrip(fixture.owner.api, fixture.tripId);

      await expectError(fixture.getSyncPage(follower), 'link_revoked');
    },

    'a repeated step changes nothing': async ({ createStep }) => {
      const step = await createStep();

      expect(await createStep({ text: 'Other' }, step.id)).toEqual(step);
    },

    'a repeated step does not restore a deleted one': async fixture => {
      const { id } = await fixture.createDeletedStep();

      await expectError(fixture.createStep({}, id), 'not_found');
    },

    'a repeated deletion succeeds': async ({ owner, createDeletedStep }) => {
      const { id } = await createDeletedStep();

      await expect(requests.deleteStep(owner.api, id)).resolves.toBeUndefined();
    },

    'a repeated text edit succeeds, with its spaces': async fixture => {
      const { api } = fixture.owner;
      const { id, text: previousText } = await fixture.createStep();
      const edit = { text: ' First ', previousText };
      await requests.updateStep(api, id, edit);

      expect((await requests.updateStep(api, id, edit)).text).toBe(edit.text);
    },

    'an edit of a text that has changed conflicts': async fixture => {
      const { id } = await fixture.createStep({ text: 'Changed' });
      const edit = { text: 'Edited', previousText: 'Original' };

      await expectError(
        requests.updateStep(fixture.owner.api, id, edit),
        'edit_conflict',
      );
    },

    "a co-author may not edit the owner's step": async fixture => {
      const { api } = await fixture.addCoauthor();
      const { id } = await fixture.createStep();

      await expectError(
        requests.updateStep(api, id, { placeName: 'Thun' }),
        'permission_denied',
      );
    },

    'a removed co-author loses the trip': async fixture => {
      const coauthor = await fixture.createRemovedCoauthor();

      await expectError(fixture.getSyncPage(coauthor), 'not_found');
    },

    'a removed co-author stays listed as inactive': async fixture => {
      await fixture.createRemovedCoauthor();

      const { trip } = await fixture.getSyncPage();

      expect(trip.authors.map(author => author.isActive)).toEqual([
        true,
        false,
      ]);
    },

    'a sync returns only the changes since its cursor': async fixture => {
      const { owner, createStep, getSyncPage } = fixture;
      await createStep();
      const deleted = await createStep({ takenAt: '2026-06-02T10:00:00Z' });
      const { revision } = await getSyncPage();

      await requests.deleteStep(owner.api, deleted.id);
      const { id } = await createStep({ takenAt: '2026-06-03T10:00:00Z' });

      expect(await getSyncPage(owner, revision)).toMatchObject({
        steps: [{ id }],
        deletedStepIds: [deleted.id],
        hasMore: false,
      });
    },

    'a full sync lists deleted steps': async fixture => {
      const { id } = await fixture.createDeletedStep();

      expect((await fixture.getSyncPage()).deletedStepIds).toEqual([id]);
    },

    'a cursor beyond the revision still gets the epoch': async fixture => {
      const { epoch } = await fixture.getSyncPage();

      expect((await fixture.getSyncPage(fixture.owner, 1000)).epoch).toBe(
        epoch,
      );
    },

    'the trip list has the revision of the sync': async fixture => {
      await fixture.createStep();

      const { revision } = await fixture.getSyncPage();

      expect(await requests.listTrips(fixture.owner.api)).toMatchObject([
        { stepCount: 1, revision },
      ]);
    },
  };
}
