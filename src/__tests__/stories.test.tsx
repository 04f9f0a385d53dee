import { readdirSync } from 'node:fs';
import path from 'node:path';

import { render, screen } from '@testing-library/react-native';

import { runAndSettle, setUpFakeTimers } from '../../dev/testing/screenActions';
import { StoryProviders } from '../../dev/testing/StoryProviders';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');

const storyFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
  file => file.endsWith('.stories.tsx'),
);

setUpFakeTimers();

describe.each(storyFiles)('%s', file => {
  const { default: meta, ...stories } = require(
    path.join(SOURCE_DIRECTORY, file),
  );

  test.each(Object.entries(stories))('%s renders', async (_name, story) => {
    const Story = story.render ?? meta.render ?? meta.component;

    render(<Story {...meta.args} {...story.args} />, {
      wrapper: StoryProviders,
    });
    // Sheets present, and lists measure, on the next animation frames.
    await runAndSettle();

    expect(screen.UNSAFE_getByType(Story).children).not.toHaveLength(0);
  });
});
