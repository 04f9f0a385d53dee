import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  ActionSheet,
  Text,
  Touchable,
  type SheetAction,
} from '../../../components';
import { MAX_MEDIA_PER_STEP } from '../../../domain/limits';
import { getErrorMessage } from '../../../i18n';
import { colors, illustrationColors } from '../../../theme/tokens';
import { TILE_RADIUS } from '../tileLayout';
import { MediaTile, type EditorMedia } from './MediaTile';
import { ReorderableGrid } from './ReorderableGrid';

export interface MediaGridProps {
  tripId: string;
  media: EditorMedia[];
  onAddMedia(): void;
  onMoveMedia(mediaId: string, targetIndex: number): void;
  onRemoveMedia(mediaId: string): void;
}

function AddTile({ count, onPress }: { count: number; onPress(): void }) {
  const { t } = useTranslation('steps');

  return (
    <Touchable
      feedback="scale"
      accessibilityLabel={t('media.addLabel')}
      onPress={() => onPress()}
      style={styles.addTile}
    >
      <ImagePlus size={26} color={colors.primary} />
      <Text
        variant="secondary"
        weight="semiBold"
        color={colors.primary}
        maxFontSizeMultiplier={1.3}
      >
        {t('media.add')}
      </Text>
      <Text
        variant="caption"
        color={colors.textSecondary}
        maxFontSizeMultiplier={1.3}
      >
        {t('media.addCount', { count, maxCount: MAX_MEDIA_PER_STEP })}
      </Text>
    </Touchable>
  );
}

export function MediaGrid(props: MediaGridProps) {
  const { tripId, media, onAddMedia, onMoveMedia, onRemoveMedia } = props;
  const { t } = useTranslation('steps');
  // The target outlives `isMenuOpen`, so the sheet keeps its rows while it closes.
  const [menu, setMenu] = useState<{ title: string; item: EditorMedia }>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function listActions(mediaId: string): SheetAction[] {
    const index = media.findIndex(({ id }) => id === mediaId);
    const moves = [
      { label: t('media.makeCover'), icon: Star, targetIndex: 0 },
      {
        label: t('media.moveEarlier'),
        icon: ArrowLeft,
        targetIndex: index - 1,
      },
      { label: t('media.moveLater'), icon: ArrowRight, targetIndex: index + 1 },
    ];
    return [
      ...moves
        .filter(
          ({ targetIndex }) => targetIndex !== index && media[targetIndex],
        )
        .map(({ label, icon, targetIndex }) => ({
          label,
          icon,
          onPress: () => onMoveMedia(mediaId, targetIndex),
        })),
      {
        label: t('media.remove'),
        icon: Trash2,
        isDestructive: true,
        onPress: () => onRemoveMedia(mediaId),
      },
    ];
  }

  function renderTile(item: EditorMedia, index: number) {
    const label = t('media.label', {
      kind: t(`kind.${item.kind}`),
      number: index + 1,
      total: media.length,
    });
    return (
      <MediaTile
        tripId={tripId}
        media={item}
        label={label}
        isCover={index === 0}
        onPress={() => {
          Keyboard.dismiss();
          setMenu({ title: label, item });
          setIsMenuOpen(true);
        }}
      />
    );
  }

  return (
    <>
      <ReorderableGrid
        items={media}
        renderTile={renderTile}
        lastTile={
          media.length < MAX_MEDIA_PER_STEP && (
            <AddTile count={media.length} onPress={onAddMedia} />
          )
        }
        onMove={onMoveMedia}
      />
      {menu && (
        <ActionSheet
          key={menu.item.id}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          title={menu.title}
          subtitle={
            menu.item.failureCode
              ? getErrorMessage(menu.item.failureCode)
              : undefined
          }
          actions={listActions(menu.item.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: illustrationColors.skyMiddle,
    backgroundColor: colors.primaryTint,
  },
});
