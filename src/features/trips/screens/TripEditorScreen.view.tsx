import Trash from 'lucide-react-native/icons/trash';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, FormTextField } from '../../../components';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { DateField } from '../components/DateField';
import { TripBanner } from '../components/TripBanner';
import type { TripFormValues } from '../hooks/useTripForm';

export interface TripEditorViewProps {
  control: Control<TripFormValues>;
  isNew: boolean;
  isSaving: boolean;
  isServerOutdated: boolean;
  onSave(): void;
  onDelete(): void;
  onClose(): void;
}

export function TripEditorView({
  control,
  isNew,
  isSaving,
  isServerOutdated,
  onSave,
  onDelete,
  onClose,
}: TripEditorViewProps) {
  const { t } = useTranslation(['trips', 'common']);

  return (
    <FormScreen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      onBack={onClose}
      footer={
        <Button
          label={isNew ? t('editor.create') : t('common:actions.save')}
          isBusy={isSaving}
          isDisabled={isServerOutdated}
          onPress={onSave}
        />
      }
    >
      {isServerOutdated && <TripBanner notice={{ type: 'outdated' }} />}
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        maxCodePoints={MAX_TEXT_LENGTH.tripTitle}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        maxCodePoints={MAX_TEXT_LENGTH.tripDescription}
        multiline
      />
      <DateField control={control} name="startDate" />
      <DateField control={control} name="endDate" />
      {!isNew && (
        <Button
          variant="dangerText"
          icon={Trash}
          label={t('editor.delete')}
          isDisabled={isServerOutdated}
          onPress={onDelete}
        />
      )}
    </FormScreen>
  );
}
