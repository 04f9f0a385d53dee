import {
  canAddStep,
  canDeleteComment,
  canEditStep,
  canManageTrip,
} from '../permissions';

const VIEWERS = [
  { role: 'owner', id: 'owner' },
  { role: 'coauthor', id: 'coauthor' },
  { role: 'follower', id: 'follower' },
  { role: 'linkReader', id: null },
];

it.each([
  ['manage the trip', canManageTrip, ['owner']],
  ['add a step', canAddStep, ['owner', 'coauthor']],
  [
    "edit the owner's step",
    viewer => canEditStep(viewer, { authorId: 'owner' }),
    ['owner'],
  ],
  [
    "edit the co-author's step",
    viewer => canEditStep(viewer, { authorId: 'coauthor' }),
    ['owner', 'coauthor'],
  ],
  [
    "delete the owner's comment",
    viewer => canDeleteComment(viewer, { authorRef: 'owner' }),
    ['owner', 'coauthor'],
  ],
  [
    "delete the follower's comment",
    viewer => canDeleteComment(viewer, { authorRef: 'follower' }),
    ['owner', 'coauthor', 'follower'],
  ],
])('knows who may %s', (_, isPermitted, expectedRoles) => {
  expect(VIEWERS.filter(isPermitted).map(({ role }) => role)).toEqual(
    expectedRoles,
  );
});
