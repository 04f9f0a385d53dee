import * as requests from '../../../../src/api';
import { TRIP } from '../contractFixture';

export function createTripCases({ expect, expectError }) {
  return {
    'only PATCH changes an existing trip': async ({ owner, tripId }) => {
      expect(
        (
          await requests.createTrip(owner.api, tripId, {
            ...TRIP,
            title: 'New',
          })
        ).title,
      ).toBe(TRIP.title);
      expect(
        (await requests.updateTrip(owner.api, tripId, { title: 'New' })).title,
      ).toBe('New');
    },

    'a deleted trip is not found by authors and ended for followers': async ({
      owner,
      tripId,
      addFollower,
      getSyncPage,
    }) => {
      const follower = await addFollower();
      await requests.deleteTrip(owner.api, tripId);
      await expectError(getSyncPage(), 'not_found');
      await expectError(getSyncPage(follower), 'link_revoked');
    },

    'a repeated step changes nothing': async ({ createStep }) => {
      const step = await createStep();
      expect(await createStep({ text: 'Other' }, step.id)).toEqual(step);
    },

    'a repeated step does not restore a deleted one': async ({
      owner,
      createStep,
    }) => {
      const { id } = await createStep();
      await requests.deleteStep(owner.api, id);
      await expectError(createStep({}, id), 'not_found');
    },

    'a repeated deletion succeeds': async ({ owner, createStep }) => {
      const { id } = await createStep();
      await requests.deleteStep(owner.api, id);
      await expect(requests.deleteStep(owner.api, id)).resolves.toBeUndefined();
    },

    'a text edit conflicts only when the stored text is neither version':
      async ({ owner, createStep }) => {
        const { id } = await createStep();
        const editText = text =>
          requests.updateStep(owner.api, id, {
            text,
            previousText: 'Original',
          });
        await editText(' First ');
        expect((await editText(' First ')).text).toBe(' First ');
        await expectError(editText('Second'), 'edit_conflict');
      },

    "a co-author may not edit the owner's step": async ({
      addCoauthor,
      createStep,
    }) => {
      const { api } = await addCoauthor();
      await expectError(
        requests.updateStep(api, (await createStep()).id, {
          placeName: 'Thun',
        }),
        'permission_denied',
      );
    },

    'a removed co-author loses the trip and stays listed as inactive': async ({
      owner,
      tripId,
      addCoauthor,
      getSyncPage,
    }) => {
      const coauthor = await addCoauthor();
      await requests.removeAuthor(owner.api, tripId, coauthor.id);
      await expectError(getSyncPage(coauthor), 'not_found');
      expect(
        (await getSyncPage()).trip.authors.map(author => author.isActive),
      ).toEqual([true, false]);
    },

    'a sync returns only the changes since its cursor': async ({
      owner,
      createStep,
      getSyncPage,
    }) => {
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

    'a full sync lists deleted steps': async ({
      owner,
      createStep,
      getSyncPage,
    }) => {
      const { id } = await createStep();
      await requests.deleteStep(owner.api, id);
      expect((await getSyncPage()).deletedStepIds).toEqual([id]);
    },

    'a cursor beyond the revision still gets the epoch': async ({
      owner,
      getSyncPage,
    }) => {
      expect((await getSyncPage(owner, 1000)).epoch).toBe(
        (await getSyncPage()).epoch,
      );
    },

    'the trip list has the revision of the sync': async ({
      owner,
      createStep,
      getSyncPage,
    }) => {
      await createStep();
      expect(await requests.listTrips(owner.api)).toMatchObject([
        { stepCount: 1, revision: (await getSyncPage()).revision },
      ]);
    },
  };
}
