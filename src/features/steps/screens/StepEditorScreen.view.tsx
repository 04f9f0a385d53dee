import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import GitMerge from 'lucide-react-native/icons/git-merge';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  FormScreen,
  InlineMessage,
  TextField,
} from '../../../components';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import type { Trip } from '../../../domain/types';
import { MediaGrid, type MediaGridProps } from '../components/MediaGrid';
import {
  MediaNotices,
  type MediaNoticesProps,
} from '../components/MediaNotices';
import {
  PlacementCard,
  type PlacementCardProps,
} from '../components/PlacementCard';
import { TripChooser } from '../components/TripChooser';
import type { StepTextField, StepTextValues } from '../hooks/useStepText';
import { styles } from './StepEditorScreen.styles';

const STATUS_TONES = {
  saved: 'success',
  saving: 'neutral',
  importing: 'neutral',
  unsaved: 'danger',
} as const;

interface StepEditorViewProps
  extends
    Omit<MediaGridProps, 'tripId'>,
    MediaNoticesProps,
    PlacementCardProps {
  isNew: boolean;
  values: StepTextValues;
  errors: Partial<StepTextValues>;
  /** The trips that the step can move to; null when it cannot move. */
  trips: Trip[] | null;
  needsTime: boolean;
  hasConflict: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  onBack(): void;
  onDone(): void;
  onChangeField(field: StepTextField, value: string): void;
  onChangeTrip(tripId: string): void;
  onReviewConflict(): void;
  onRetrySave(): void;
  onDelete(): void;
}

function StepNotices(props: StepEditorViewProps & { isImporting: boolean }) {
  const { t } = useTranslation(['steps', 'common']);

  return (
    <>
      {props.hasSaveFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('editor.notSaved')}
          message={t('common:saveFailed')}
          action={{
            label: t('common:actions.retry'),
            onPress: props.onRetrySave,
          }}
        />
      )}
      {props.hasConflict && (
        <Banner
          tone="warning"
          icon={GitMerge}
          title={t('editor.conflict.title')}
          message={t('editor.conflict.message')}
          action={{
            label: t('editor.conflict.action'),
            onPress: props.onReviewConflict,
          }}
        />
      )}
      {!props.step.position && !props.isImporting && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          title={t('common:sync.needsLocation')}
          message={t('editor.needsLocation.message')}
          action={{
            label: t('editor.needsLocation.action'),
            onPress: props.onEditLocation,
          }}
        />
      )}
      {props.needsTime && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          title={t('editor.needsTime.title')}
          message={t('editor.needsTime.message')}
          action={{
            label: t('editor.needsTime.action'),
            onPress: props.onEditTime,
          }}
        />
      )}
    </>
  );
}

function getSaveStatus(
  { errors, hasSaveFailed, isSaving }: StepEditorViewProps,
  isImporting: boolean,
): keyof typeof STATUS_TONES {
  if (hasSaveFailed || errors.placeName || errors.text) {
    return 'unsaved';
  }
  if (isImporting) {
    return 'importing';
  }
  return isSaving ? 'saving' : 'saved';
}

export function StepEditorView(props: StepEditorViewProps) {
  const { step, values, errors, trips, onChangeField } = props;
  const { t } = useTranslation(['steps', 'common']);
  const isImporting = props.media.some(item => item.isImporting);
  const status = getSaveStatus(props, isImporting);

  return (
    <FormScreen
      title={t(props.isNew ? 'editor.newTitle' : 'editor.editTitle')}
      subtitle={
        <InlineMessage
          tone={STATUS_TONES[status]}
          message={t(`editor.${status}`)}
        />
      }
      onBack={props.onBack}
      headerAction={
        <Button
          variant="text"
          size="small"
          label={t('common:actions.done')}
          onPress={props.onDone}
        />
      }
    >
      {trips && (
        <TripChooser
          trips={trips}
          tripId={step.tripId}
          onChangeTrip={props.onChangeTrip}
        />
      )}
      <MediaGrid {...props} tripId={step.tripId} />
      <MediaNotices {...props} />
      <TextField
        label={t('editor.place')}
        placeholder={t('editor.placeHint')}
        value={values.placeName}
        error={errors.placeName}
        maxCodePoints={MAX_TEXT_LENGTH.placeName}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={value => onChangeField('placeName', value)}
      />
      <TextField
        multiline
        label={t('editor.text')}
        placeholder={t('editor.textHint')}
        value={values.text}
        error={errors.text}
        maxCodePoints={MAX_TEXT_LENGTH.stepText}
        onChangeText={value => onChangeField('text', value)}
      />
      <StepNotices {...props} isImporting={isImporting} />
      <PlacementCard {...props} />
      <Button
        variant="dangerText"
        size="small"
        icon={Trash2}
        label={t('editor.delete.action')}
        onPress={props.onDelete}
        style={styles.delete}
      />
    </FormScreen>
  );
}
