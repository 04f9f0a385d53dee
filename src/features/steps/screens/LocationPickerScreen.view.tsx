import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Divider,
  FontScaleLimit,
  Footer,
  Header,
  ListRow,
  Screen,
  SwitchRow,
  Text,
} from '../../../components';
import {
  createPinMarker,
  TileMap,
  type TileSource,
} from '../../../components/map';
import type { Position, Step } from '../../../domain/types';
import type { MapCamera } from '../../../platform/components';
import { colors } from '../../../theme/tokens';
import type { LocatingStatus } from '../hooks/useCurrentPosition';
import { styles } from './LocationPickerScreen.styles';

/** Centres the pin in the area below the notice. */
const MAP_PADDING = { top: 56, right: 0, bottom: 0, left: 0 };

interface LocationPickerViewProps {
  step: Step;
  pin: Position | null;
  /** The trip's other steps, for orientation where tiles are missing. */
  route: Position[];
  camera: MapCamera;
  tiles: TileSource | null;
  previousStep: Pick<Step, 'placeName' | 'position'> | null;
  mediaPosition: Position | null;
  locatingStatus: LocatingStatus;
  isApproximate: boolean;
  isOffline: boolean;
  isBusy: boolean;
  onBack(): void;
  onMapPress(position: Position): void;
  /** Moves both the pin and the camera. */
  onJumpTo(position: Position): void;
  onLocate(): void;
  onOpenSettings(): void;
  onChangeApproximate(isApproximate: boolean): void;
  onConfirm(): void;
}

/** Shows one notice at a time, so that the pin stays visible on a small map. */
function MapNotice(props: LocationPickerViewProps) {
  const { t } = useTranslation(['steps', 'common']);

  if (props.locatingStatus === 'denied') {
    return (
      <Banner
        isFloating
        tone="warning"
        icon={LocateOff}
        title={t('location.denied.title')}
        message={t('location.denied.message')}
        action={{
          label: t('location.denied.action'),
          onPress: props.onOpenSettings,
        }}
      />
    );
  }
  if (props.locatingStatus === 'failed') {
    return (
      <Banner
        isFloating
        tone="warning"
        icon={CircleAlert}
        title={t('location.failed.title')}
        message={t('location.failed.message')}
      />
    );
  }
  if (props.isOffline) {
    return (
      <Banner
        isFloating
        icon={CloudOff}
        title={t('common:offline.title')}
        message={t('location.offline')}
      />
    );
  }
  return (
    <View style={styles.hint}>
      <Text variant="secondary" weight="semiBold" align="center">
        {t(props.pin ? 'location.moveHint' : 'location.placeHint')}
      </Text>
    </View>
  );
}

export function LocationPickerView(props: LocationPickerViewProps) {
  const { step, pin, previousStep, mediaPosition, onJumpTo } = props;
  const { t } = useTranslation('steps');
  const isLocating = props.locatingStatus === 'locating';
  const previousPosition = previousStep?.position;
  const marker =
    pin &&
    createPinMarker({
      id: step.id,
      tripId: step.tripId,
      position: pin,
      media: step.media[0],
      isSelected: true,
      accessibilityLabel: t('editor.pin'),
    });

  return (
    <Screen background="card">
      <Header title={t('location.title')} onBack={props.onBack} />
      <View style={styles.mapArea}>
        <TileMap
          tiles={props.tiles}
          camera={props.camera}
          padding={MAP_PADDING}
          route={props.route}
          markers={marker ? [marker] : []}
          isOffline={props.isOffline}
          onMapPress={props.onMapPress}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.overlay}>
          <FontScaleLimit>
            <MapNotice {...props} />
          </FontScaleLimit>
        </View>
      </View>
      <ScrollView alwaysBounceVertical={false} style={styles.choices}>
        <ListRow
          icon={LocateFixed}
          title={t(isLocating ? 'location.locating' : 'location.myLocation')}
          trailing={
            isLocating && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )
          }
          hasChevron={false}
          onPress={isLocating ? undefined : props.onLocate}
        />
        {previousPosition && (
          <ListRow
            icon={Undo2}
            title={t('location.previousStep')}
            subtitle={previousStep.placeName ?? undefined}
            hasChevron={false}
            onPress={() => onJumpTo(previousPosition)}
          />
        )}
        {mediaPosition && (
          <ListRow
            icon={ImageIcon}
            title={t('location.fromMedia')}
            hasChevron={false}
            onPress={() => onJumpTo(mediaPosition)}
          />
        )}
        <Divider />
        <SwitchRow
          icon={CircleDashed}
          title={t('location.approximate')}
          subtitle={t('location.approximateHint')}
          value={props.isApproximate}
          onValueChange={props.onChangeApproximate}
        />
      </ScrollView>
      <Footer>
        <Button
          label={t('location.confirm')}
          isDisabled={!pin}
          isBusy={props.isBusy}
          onPress={props.onConfirm}
        />
      </Footer>
    </Screen>
  );
}
