import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ActionSheet, Button } from '..';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../dev/testing/screenActions';
import { StoryProviders } from '../../../dev/testing/StoryProviders';

function Menu({ onEdit = () => {} }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="More" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Florence"
        actions={[{ label: 'Edit step', onPress: onEdit }]}
      />
    </>
  );
}

setUpFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('runs the chosen action', async () => {
  const onEdit = jest.fn();
  render(<Menu onEdit={onEdit} />, { wrapper: StoryProviders });

  await pressButton('More');
  await pressButton('Edit step');

  expect(onEdit).toHaveBeenCalledTimes(1);
});

test('takes the Android back button only while open', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const remove = jest.fn();
  const addListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockReturnValue({ remove });
  render(<Menu />, { wrapper: StoryProviders });
  await pressButton('More');

  const [, onBackPress] = addListener.mock.lastCall;
  await act(async () => expect(onBackPress()).toBe(true));

  expect(remove).toHaveBeenCalledTimes(addListener.mock.calls.length);
});

test('keeps its rows while it closes', async () => {
  const props = { title: 'Photo 2 of 2', onClose() {} };
  const actions = [{ label: 'Make it the cover', onPress() {} }];
  render(<ActionSheet {...props} isOpen actions={actions} />, {
    wrapper: StoryProviders,
  });
  await runAndSettle();

  screen.rerender(<ActionSheet {...props} isOpen={false} actions={[]} />);

  expect(screen.getByText('Make it the cover')).toBeOnTheScreen();
});
