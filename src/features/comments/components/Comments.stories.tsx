import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { createCommentFixture, LONGEST_TEXT } from '../../../../dev/fixtures';
import { CommentsView } from './CommentsSheet.view';

const COMMENTS = [
  createCommentFixture({
    text: 'That view! Did you get to swim at the little beach behind the tower?',
  }),
  createCommentFixture({
    id: 'comment-2',
    authorKind: 'user',
    authorRef: 'lea',
    authorName: 'Lea',
    text: 'We did. Colder than it looks!',
    createdAt: '2026-06-09T20:00:00Z',
  }),
  createCommentFixture({
    id: 'comment-3',
    authorRef: 'grandpa',
    authorName: 'Grandpa',
    text: 'Your grandmother and I stood on the same stairs in 1974. Bring back lemons.',
    createdAt: '2026-06-09T20:58:00Z',
  }),
];

const meta = {
  title: 'Comments/Comments',
  component: CommentsView,
  args: {
    isOpen: true,
    subtitle: 'Positano · Day 14',
    comments: COMMENTS,
    viewer: { role: 'follower', id: 'mia' },
    nowMs: Date.parse('2026-06-09T21:10:00Z'),
    restriction: null,
    draft: '',
    onDraftChange: () => {},
    onSend: async () => true,
    onDelete: () => {},
    onRetry: () => {},
    onClose: () => {},
  },
} satisfies Meta<typeof CommentsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Follower: Story = {};
export const Author: Story = { args: { viewer: { role: 'owner', id: 'lea' } } };
export const Empty: Story = { args: { comments: [] } };
export const Offline: Story = {
  args: {
    restriction: 'offline',
    comments: [createCommentFixture({ syncState: 'local' })],
  },
};
export const SendFailed: Story = {
  args: { comments: [createCommentFixture({ syncState: 'failed' })] },
};
export const LinkRevoked: Story = { args: { restriction: 'ended' } };
export const ServerOutdated: Story = { args: { restriction: 'outdated' } };
export const LongContent: Story = {
  args: {
    draft: LONGEST_TEXT.comment,
    comments: [
      createCommentFixture({
        authorKind: 'user',
        authorName: LONGEST_TEXT.displayName,
        text: LONGEST_TEXT.comment,
      }),
    ],
  },
};
