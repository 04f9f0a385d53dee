import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { ServicesContext } from '../../platform/ServicesContext';
import {
  advanceTime,
  createBytes,
  createScenario,
} from '../../sync/__tests__/scenario';
import { SyncProvider, useMediaUri, useStepSync, useTrip } from '..';

setUpFakeTimers();

const PHOTO = { bytes: createBytes(100) };

function createWrapper({ services }) {
  return ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
}

async function renderOnDevice(device, useResult) {
  const view = renderHook(useResult, { wrapper: createWrapper(device) });
  await act(() => advanceTime());
  return view.result;
}

it('shows the fallback until storage is read', async () => {
  const { owner } = await createScenario();
  owner.stopApp();
  render(
    <SyncProvider fallback={<Text>Splash</Text>}>
      <Text>App</Text>
    </SyncProvider>,
    { wrapper: createWrapper(owner) },
  );
  expect(screen.getByText('Splash')).toBeOnTheScreen();

  await act(() => advanceTime());

  expect(screen.getByText('App')).toBeOnTheScreen();
});

it("re-renders only the step's own badge for a progress event", async () => {
  const { owner, tripId } = await createScenario();
  const uploadRange = jest
    .spyOn(owner.services.fileTransfer, 'uploadRange')
    .mockReturnValue(new Promise(() => {}));
  const { stepId } = await owner.addStep({}, [PHOTO]);
  const other = await owner.addStep({}, [PHOTO]);
  const recordRender = jest.fn();
  await renderOnDevice(owner, () =>
    recordRender(useTrip(tripId), useStepSync(tripId, other.stepId)),
  );
  const badge = await renderOnDevice(owner, () => useStepSync(tripId, stepId));
  recordRender.mockClear();

  act(() => uploadRange.mock.calls[0][0].onProgress(50));

  expect(badge.current.uploadedFraction).toBe(0.5);
  expect(recordRender).not.toHaveBeenCalled();
});

describe('useMediaUri', () => {
  async function createOfflineFollower(cachedVariant) {
    const { owner, addFollower, tripId } = await createScenario();
    const { mediaIds } = await owner.addStep({}, [PHOTO]);
    const follower = await addFollower();
    if (cachedVariant) {
      await follower.client.media.loadImage(tripId, mediaIds[0], cachedVariant);
    }
    await follower.setConnected(false);
    const preview = await renderOnDevice(follower, () =>
      useMediaUri(tripId, mediaIds[0], 'preview'),
    );
    return { follower, preview };
  }

  it('is unavailable offline, and loads when the network returns', async () => {
    const { follower, preview } = await createOfflineFollower();
    expect(preview.current).toEqual({ status: 'unavailable' });

    await act(() => follower.setConnected(true));
    await act(() => advanceTime());

    expect(preview.current).toEqual({
      status: 'ready',
      uri: expect.stringContaining('preview'),
    });
  });

  it('falls back to a smaller cached size offline', async () => {
    const { preview } = await createOfflineFollower('thumbnail');

    expect(preview.current).toEqual({
      status: 'ready',
      uri: expect.stringContaining('thumbnail'),
    });
  });
});
