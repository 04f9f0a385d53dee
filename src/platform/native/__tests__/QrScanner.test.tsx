import { createCanvas } from '@napi-rs/canvas';
import { act, render, screen } from '@testing-library/react-native';
import { create as createQrCode } from 'qrcode';
import { useObjectOutput } from 'react-native-vision-camera';

import { AndroidQrScanner } from '../qr/AndroidQrScanner';
import { decodeSnapshot } from '../qr/decodeSnapshot';
import { IosQrScanner } from '../qr/IosQrScanner';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: object => 'value' in object,
  useCameraDevice: () => ({}),
  useObjectOutput: jest.fn(),
}));

const LINK =
  'roampost://connect?server=https%3A%2F%2Ftrips.example.org&code=7K3M9QXD';

function createImage(canvas) {
  const { width, height } = canvas;
  return {
    width,
    height,
    dispose: jest.fn(),
    async resizeAsync(newWidth, newHeight) {
      const resized = createCanvas(newWidth, newHeight);
      resized.getContext('2d').drawImage(canvas, 0, 0, newWidth, newHeight);
      return createImage(resized);
    },
    async toRawPixelDataAsync() {
      const { data } = canvas
        .getContext('2d')
        .getImageData(0, 0, width, height);
      return { buffer: data.buffer, width, height };
    },
  };
}

/** Draws a low-contrast code in a frame of the size of a phone's preview. */
function renderSnapshot({ codeWidth = 600, rotationDegrees = 0 } = {}) {
  const canvas = createCanvas(1080, 1440);
  const context = canvas.getContext('2d');
  context.fillStyle = '#bbb';
  context.fillRect(0, 0, canvas.width, canvas.height);

  const { size, data } = createQrCode(LINK).modules;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.scale(codeWidth / size, codeWidth / size);
  context.translate(-size / 2, -size / 2);
  data.forEach((isDark, index) => {
    if (isDark) {
      context.rect(index % size, Math.floor(index / size), 1, 1);
    }
  });
  context.fillStyle = '#444';
  context.fill();
  return createImage(canvas);
}

afterEach(() => jest.useRealTimers());

describe('decodeSnapshot', () => {
  test.each([{}, { rotationDegrees: 20 }, { codeWidth: 360 }])(
    'decodes a code rendered with %j',
    async options => {
      expect(await decodeSnapshot(renderSnapshot(options))).toBe(LINK);
    },
  );

  test('finds no code in an empty frame', async () => {
    expect(await decodeSnapshot(renderSnapshot({ codeWidth: 0 }))).toBeNull();
  });

  test('releases the snapshot', async () => {
    const snapshot = renderSnapshot();
    await decodeSnapshot(snapshot);
    expect(snapshot.dispose).toHaveBeenCalled();
  });
});

describe('AndroidQrScanner', () => {
  const onScan = jest.fn();
  const takeSnapshot = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers();
    onScan.mockReset();
    takeSnapshot.mockReset().mockImplementation(async () => renderSnapshot());
    render(<AndroidQrScanner onScan={onScan} />, {
      createNodeMock: () => ({ takeSnapshot }),
    });
    act(screen.root.props.onPreviewStarted);
  });

  test('reports a code that stays in view once', async () => {
    await jest.advanceTimersByTimeAsync(700);
    expect(onScan.mock.calls).toEqual([[LINK]]);
  });

  test('continues after a failed snapshot', async () => {
    takeSnapshot.mockRejectedValueOnce(new Error('PreviewView is not ready'));
    await jest.advanceTimersByTimeAsync(700);
    expect(onScan).toHaveBeenCalledWith(LINK);
  });

  test('continues after a snapshot that cannot be resized', async () => {
    takeSnapshot.mockResolvedValueOnce({
      ...renderSnapshot(),
      resizeAsync: () => Promise.reject(new Error('Out of memory')),
    });
    await jest.advanceTimersByTimeAsync(700);
    expect(onScan).toHaveBeenCalledWith(LINK);
  });

  test('takes no snapshot after the preview stops', async () => {
    act(screen.root.props.onPreviewStopped);
    await jest.advanceTimersByTimeAsync(700);
    expect(takeSnapshot).not.toHaveBeenCalled();
  });
});

test('IosQrScanner reports the code from the system scanner', () => {
  const onScan = jest.fn();
  render(<IosQrScanner onScan={onScan} />);
  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    { type: 'qr', value: LINK },
  ]);
  expect(onScan).toHaveBeenCalledWith(LINK);
});
