import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  pressButton,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

test('a fresh install opens on the self-hosting guide', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByText('Run your own server')).toBeOnTheScreen();
});

test('the full guide copies a command', async () => {
  const services = createFakeServices();
  await renderApp(services);

  await pressButton('Show the full guide');
  await pressButton('Copy docker compose up -d');

  expect(services.clipboard.text).toBe('docker compose up -d');
});
