import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ActionSheet, Pager, Screen, Sheet, Text } from '../../../components';
import type { Day } from '../../../domain/days';
import { formatClockTime, formatStepDate } from '../../../domain/formats';
import type { TimelineEntry } from '../../../domain/timeline';
import type { Trip } from '../../../domain/types';
import { formatStepTitle, joinLabels } from '../../../i18n/journalLabels';
import { type StoryControls, StoryDay } from '../components/StoryDay';
import { styles } from './StoryScreen.styles';

export interface StoryViewProps extends Omit<
  StoryControls,
  'onOpenMenu' | 'onReadMore'
> {
  trip: Trip;
  days: Day[];
  entry: TimelineEntry;
  pageId?: string;
  commentCount: number;
  canEdit: boolean;
  isPaused: boolean;
  onEdit(): void;
  onDelete(): void;
}

export function StoryView({
  days,
  entry,
  pageId,
  canEdit,
  isPaused,
  onEdit,
  onDelete,
  ...dayProps
}: StoryViewProps) {
  const { t } = useTranslation('story');
  // The frame is the whole edge-to-edge window, which Android's window size is not.
  const screenSize = useSafeAreaFrame();
  const [isMuted, setIsMuted] = useState(true);
  const [openSheet, setOpenSheet] = useState<'menu' | 'text' | null>(null);
  const { step } = entry;
  const sheetProps = {
    title: formatStepTitle(step, entry.day),
    subtitle: joinLabels(formatStepDate(step), formatClockTime(step)),
    onClose: () => setOpenSheet(null),
  };

  return (
    <Screen background="photo">
      <Pager
        testID="day-pager"
        axis="y"
        items={days}
        index={entry.dayIndex}
        interval={screenSize.height}
        getKey={day => day.date}
        onSelect={day => dayProps.onMove({ stepId: day.steps[0].id })}
        style={styles.fill}
        renderItem={(day, isCurrent, index) => (
          <StoryDay
            {...dayProps}
            day={day}
            previousDay={days[index - 1]}
            nextDay={days[index + 1]}
            position={isCurrent ? { stepId: step.id, pageId } : null}
            screenSize={screenSize}
            isPaused={isPaused || openSheet !== null}
            isMuted={isMuted}
            onToggleSound={() => setIsMuted(!isMuted)}
            onOpenMenu={canEdit ? () => setOpenSheet('menu') : undefined}
            onReadMore={() => setOpenSheet('text')}
          />
        )}
      />
      <Sheet {...sheetProps} isOpen={openSheet === 'text'}>
        <Text selectable style={styles.fullText}>
          {step.text}
        </Text>
      </Sheet>
      <ActionSheet
        {...sheetProps}
        isOpen={openSheet === 'menu'}
        actions={[
          { label: t('edit'), icon: Pencil, onPress: onEdit },
          {
            label: t('delete'),
            icon: Trash,
            onPress: onDelete,
            isDestructive: true,
          },
        ]}
      />
    </Screen>
  );
}
