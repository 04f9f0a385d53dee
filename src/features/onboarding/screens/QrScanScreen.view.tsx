import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import {
  Button,
  FontScaleLimit,
  Header,
  IconButton,
  PermissionState,
  Screen,
  Text,
} from '../../../components';
import type { PermissionStatus } from '../../../platform/device';
import { colors } from '../../../theme/tokens';
import { styles } from './QrScanScreen.styles';

const FRAME_CORNERS =
  'M3 56V27A24 24 0 0 1 27 3h29M184 3h29a24 24 0 0 1 24 24v29M237 184v29a24 24 0 0 1-24 24h-29M56 237H27a24 24 0 0 1-24-24v-29';

interface QrScanViewProps {
  permissionStatus: PermissionStatus | null;
  scanner: ReactNode;
  isUnrecognized: boolean;
  onRequestPermission(): void;
  onOpenSettings(): void;
  onClose(): void;
}

export function QrScanView({
  permissionStatus,
  scanner,
  isUnrecognized,
  onRequestPermission,
  onOpenSettings,
  onClose,
}: QrScanViewProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const insets = useSafeAreaInsets();

  if (permissionStatus === 'requestable' || permissionStatus === 'blocked') {
    return (
      <Screen>
        <Header title={t('scan.title')} backIcon="close" onBack={onClose} />
        <PermissionState
          illustration="camera"
          title={t('scan.permissionTitle')}
          message={t('scan.permissionMessage')}
          status={permissionStatus}
          onRequest={onRequestPermission}
          onOpenSettings={onOpenSettings}
          secondaryAction={{ label: t('scan.enterByHand'), onPress: onClose }}
        />
      </Screen>
    );
  }

  return (
    <Screen background="photo">
      {scanner}
      <View
        style={[
          styles.overlay,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <FontScaleLimit>
          <IconButton
            icon={X}
            variant="onPhoto"
            accessibilityLabel={t('common:actions.close')}
            onPress={onClose}
          />
          <View style={styles.target}>
            <View style={styles.aboveFrame} />
            <Svg width={240} height={240}>
              <Path
                d={FRAME_CORNERS}
                fill="none"
                stroke={colors.onDark}
                strokeWidth={5}
                strokeLinecap="round"
              />
            </Svg>
            <View style={styles.belowFrame}>
              <Text
                weight="medium"
                color={colors.onDark}
                align="center"
                aria-live="polite"
                style={styles.hint}
              >
                {t(isUnrecognized ? 'scan.unrecognized' : 'scan.hint')}
              </Text>
            </View>
          </View>
          <Button
            label={t('scan.enterByHand')}
            variant="secondary"
            onPress={onClose}
          />
        </FontScaleLimit>
      </View>
    </Screen>
  );
}
