import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

export { setUpFakeTimers } from './fakeTimers';

/** Longer than any animation, and shorter than a toast or the first retry. */
const SETTLE_DURATION_MS = 1000;

/** Runs `action`, then the requests, renders and animations that follow from it. */
export async function runAndSettle(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
  // Effects that start requests run only when an act scope ends, hence two.
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS / 2));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS / 2));
}

/** Presses the last match, which is the one in an open dialog or sheet. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = screen.getAllByRole('button', { name });
  // The handler's promise is dropped: it may be waiting for a dialog's answer.
  await runAndSettle(() => {
    fireEvent.press(buttons.at(-1)!);
  });
}

export async function openTab(name: string): Promise<void> {
  const tab = screen.getAllByLabelText(new RegExp(`^${name}(, |$)`)).at(-1)!;
  await runAndSettle(() => fireEvent.press(tab));
}

export async function typeText(label: string, text: string): Promise<void> {
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function pressChoice(
  role: 'checkbox' | 'radio',
  name: RegExp,
): Promise<void> {
  await runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** Drags the `Pager` named `testID`; a negative `distance` turns forward. */
export function swipePager(testID: string, distance: number): Promise<void> {
  const translation = { translationX: distance, translationY: distance };
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityX: 0, velocityY: 0, ...translation },
    ]),
  );
}
