import { View } from 'react-native';

import type { MapMarker } from '../../components';

interface MarkerContentProps {
  marker: MapMarker;
  onActivate(): void;
}

/** The map library handles touches; `onActivate` serves screen readers. */
export function MarkerContent({ marker, onActivate }: MarkerContentProps) {
  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      style={{ width: marker.size, height: marker.size }}
    >
      {marker.content}
    </View>
  );
}
