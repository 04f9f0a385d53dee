import { zodResolver } from '@hookform/resolvers/zod';
import { Mail, MailCheck } from 'lucide-react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  describeEmailError,
  emailFormSchema,
} from '../../src/features/email/emailForm';
import { useEmailSubscription } from '../../src/features/email/hooks/useEmailSubscription';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { TextField } from '../components/TextField';
import { createFollowerApi } from '../data/api';
import { t } from '../strings';

interface EmailFormProps {
  defaultEmail: string;
  isBusy: boolean;
  onSubmit(email: string): void;
}

function EmailForm({ defaultEmail, isBusy, onSubmit }: EmailFormProps) {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  return (
    <form
      className="form"
      onSubmit={handleSubmit(({ email }) => onSubmit(email))}
      noValidate
    >
      <TextField
        label={t('email:address')}
        hint={t('email:addressHint')}
        error={formState.errors.email?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
        {...register('email')}
      />
      <Button type="submit" isBusy={isBusy}>
        {t('email:subscribe')}
      </Button>
    </form>
  );
}

export function EmailSection({ followerId }: { followerId: string }) {
  const [api] = useState(createFollowerApi);
  const { state, error, isBusy, subscribe, unsubscribe, reload } =
    useEmailSubscription(api, followerId);
  const [previousEmail, setPreviousEmail] = useState('');

  if (state.status === 'loading') {
    return <div className="skeleton email-section" />;
  }
  if (state.status === 'error') {
    return (
      <div className="email-section">
        <ErrorText message={describeEmailError(state.error)} />
        <Button variant="secondary" onClick={reload}>
          {t('actions.retry')}
        </Button>
      </div>
    );
  }

  const email = state.status === 'off' ? '' : state.email;

  function changeAddress(): void {
    setPreviousEmail(email);
    unsubscribe();
  }

  return (
    <div className="email-section">
      <div className="email-section__summary" role="status">
        {state.status === 'confirmed' ? <MailCheck /> : <Mail />}
        <div>
          <h3>{t(`email:${state.status}.title`)}</h3>
          <p>{t(`email:${state.status}.message`, { email })}</p>
        </div>
      </div>
      {state.status === 'off' && (
        <EmailForm
          defaultEmail={previousEmail}
          isBusy={isBusy}
          onSubmit={subscribe}
        />
      )}
      {state.status === 'pending' && (
        <div className="form__actions">
          <Button variant="secondary" disabled={isBusy} onClick={changeAddress}>
            {t('email:changeAddress')}
          </Button>
          <Button
            variant="secondary"
            isBusy={isBusy}
            onClick={() => subscribe(email)}
          >
            {t(state.wasResent ? 'email:resent' : 'email:resend')}
          </Button>
        </div>
      )}
      {state.status === 'confirmed' && (
        <Button variant="secondary" isBusy={isBusy} onClick={unsubscribe}>
          {t('email:unsubscribe')}
        </Button>
      )}
      {error && <ErrorText message={describeEmailError(error)} />}
    </div>
  );
}
