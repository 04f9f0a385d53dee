import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type {
  DateTimePickerProps,
  RouteMapProps,
  VideoPlayerProps,
} from '../../src/platform/components';
import { runAndSettle } from './screenActions';

function RouteMap({ markers, onMarkerPress, ...props }: RouteMapProps) {
  return (
    <View {...props} testID="route-map">
      {markers.map(({ id, accessibilityLabel, content }) => (
        <View
          key={id}
          accessible
          accessibilityLabel={accessibilityLabel}
          onTouchEnd={() => onMarkerPress?.(id)}
        >
          {content}
        </View>
      ))}
    </View>
  );
}

/** Host views that expose their props to a test. */
export const FAKE_COMPONENTS = {
  RouteMap,
  VideoPlayer: (props: VideoPlayerProps) => <View {...props} testID="video" />,
  DateTimePicker: (props: DateTimePickerProps) => (
    <View {...props} testID="date-picker" />
  ),
};

/** Calls a prop of the platform's map or date picker, as a gesture would. */
export async function emitPlatformEvent(
  testId: 'route-map' | 'date-picker',
  eventName: string,
  value: unknown,
): Promise<void> {
  await runAndSettle(() =>
    fireEvent(screen.getByTestId(testId), eventName, value),
  );
}
