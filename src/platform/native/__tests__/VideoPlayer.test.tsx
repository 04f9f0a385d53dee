import { render, screen } from '@testing-library/react-native';

import { VideoPlayer } from '../VideoPlayer';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: 'Video',
}));

const source = {
  uri: 'http://127.0.0.1/video',
  headers: { Authorization: 'Bearer token' },
};

test('loops a muted video without taking the audio focus', () => {
  render(<VideoPlayer source={source} isMuted />);
  expect(screen.root.props).toMatchObject({
    source,
    muted: true,
    repeat: true,
    disableFocus: true,
    mixWithOthers: 'mix',
  });
});

test.each([
  [4, 0.25],
  [0, 0],
])(
  'reports progress in a video of %i seconds',
  (seekableDuration, expectedFraction) => {
    const onProgress = jest.fn();
    render(<VideoPlayer source={source} onProgress={onProgress} />);
    screen.root.props.onProgress({ currentTime: 1, seekableDuration });
    expect(onProgress).toHaveBeenCalledWith(expectedFraction);
  },
);
