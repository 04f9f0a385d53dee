import { render } from '@testing-library/react-native';

import { App } from '../../App';
import type { Services } from '../../src/platform/services';
import { runAndSettle } from './screenActions';

/** Starts the whole app on one device. The test file calls `setUpFakeTimers`. */
export async function renderApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await runAndSettle();
}
