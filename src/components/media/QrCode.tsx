import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '../../theme/tokens';

interface QrCodeProps {
  value: string;
  size?: number;
  accessibilityLabel: string;
}

/** Scanners need a light margin around the code; place it on a padded card. */
export function QrCode({ value, size = 196, accessibilityLabel }: QrCodeProps) {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
    >
      <QRCode
        value={value}
        size={size}
        color={colors.text}
        backgroundColor={colors.card}
      />
    </View>
  );
}
