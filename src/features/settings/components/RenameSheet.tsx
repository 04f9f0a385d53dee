import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { toApiError } from '../../../api';
import {
  Button,
  displayNameRule,
  FormTextField,
  Sheet,
} from '../../../components';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { getErrorMessage } from '../../../i18n';
import { spacing } from '../../../theme/tokens';

const renameSchema = z.object({ name: displayNameRule });

interface RenameFormProps {
  currentName: string;
  /** A rejection is shown at the field, which keeps its text. */
  onSave(name: string): Promise<void>;
}

function RenameForm({ currentName, onSave }: RenameFormProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: currentName },
  });
  const submit = handleSubmit(async ({ name }) => {
    try {
      await onSave(name);
    } catch (error) {
      setError('name', { message: getErrorMessage(toApiError(error).code) });
    }
  });

  return (
    <View style={styles.form}>
      <FormTextField
        isInSheet
        control={control}
        name="name"
        label={t('rename.label')}
        maxCodePoints={MAX_TEXT_LENGTH.displayName}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('common:actions.save')}
        isBusy={formState.isSubmitting}
        onPress={submit}
      />
    </View>
  );
}

interface RenameSheetProps extends RenameFormProps {
  isOpen: boolean;
  onClose(): void;
}

export function RenameSheet({
  isOpen,
  onClose,
  ...formProps
}: RenameSheetProps) {
  const { t } = useTranslation('settings');

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('rename.title')}
      subtitle={t('rename.subtitle')}
    >
      <RenameForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, padding: spacing.lg, paddingBottom: 0 },
});
