import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '..';

test('ignores a press while busy', () => {
  const onPress = jest.fn();
  render(<Button label="Connect" isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));

  expect(onPress).not.toHaveBeenCalled();
});
