import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { displayNameRule } from '../../src/components/fields/textRule';
import { Button } from '../components/Button';
import { describeError, ErrorText } from '../components/ErrorText';
import { Sheet } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { startFollowing } from '../data/following';
import { t } from '../strings';

const schema = z.object({ name: displayNameRule });

export function NameSheet({ onClose }: { onClose(): void }) {
  const { register, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });

  const submitName = handleSubmit(({ name }) =>
    startFollowing(name).catch((error: unknown) =>
      setError('root', { message: describeError(error) }),
    ),
  );

  return (
    <Sheet title={t('reader:follow.title')} onClose={onClose}>
      <form className="form" onSubmit={submitName} noValidate>
        <p className="form__message">{t('reader:follow.message')}</p>
        <TextField
          label={t('reader:follow.name')}
          hint={t('reader:follow.nameHint')}
          error={formState.errors.name?.message}
          autoComplete="given-name"
          enterKeyHint="go"
          data-autofocus
          {...register('name')}
        />
        <ErrorText message={formState.errors.root?.message} />
        <Button type="submit" isBusy={formState.isSubmitting}>
          {t('reader:follow.submit')}
        </Button>
      </form>
    </Sheet>
  );
}
