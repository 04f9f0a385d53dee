import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError } from '../../../api';
import {
  Button,
  ErrorState,
  FormScreen,
  FormTextField,
  Header,
  Illustration,
  InlineMessage,
  OfflineState,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
  useIsShort,
} from '../../../components';
import type { Trip } from '../../../domain/types';
import { colors, radii } from '../../../theme/tokens';
import { describeEmailError, emailFormSchema } from '../emailForm';
import type { EmailState } from '../hooks/useEmailSubscription';
import { styles } from './EmailUpdatesScreen.styles';

const ILLUSTRATIONS = {
  off: 'bell',
  pending: 'mail',
  confirmed: 'mailConfirmed',
} as const;

export interface EmailUpdatesViewProps {
  trip: Pick<Trip, 'title'> | null;
  state: EmailState;
  error: ApiError | null;
  isBusy: boolean;
  onSubscribe(email: string): void;
  onUnsubscribe(): void;
  onRetry(): void;
  onBack(): void;
}

function EmailSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={176} height={120} radius={radii.photoCard} />
      <Skeleton width="65%" height={24} />
      <Skeleton width="85%" height={16} />
      <Skeleton width="100%" height={56} radius={radii.control} />
    </SkeletonGroup>
  );
}

export function EmailUpdatesView({
  trip,
  state,
  error,
  isBusy,
  onSubscribe,
  onUnsubscribe,
  onRetry,
  onBack,
}: EmailUpdatesViewProps) {
  const { t } = useTranslation('email');
  const isShort = useIsShort();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit(({ email }) => onSubscribe(email));

  if (state.status === 'loading' || state.status === 'error') {
    return (
      <Screen background="card">
        <Header title={t('title')} onBack={onBack} />
        {state.status === 'loading' ? (
          <EmailSkeleton />
        ) : state.error.code === 'network' ? (
          <OfflineState onRetry={onRetry} />
        ) : (
          <ErrorState
            message={describeEmailError(state.error)}
            onRetry={onRetry}
          />
        )}
      </Screen>
    );
  }

  const email = state.status === 'off' ? '' : state.email;
  const footer = (
    <View style={styles.actions}>
      {error && (
        <InlineMessage tone="danger" message={describeEmailError(error)} />
      )}
      {state.status === 'off' && (
        <Button label={t('subscribe')} isBusy={isBusy} onPress={submitForm} />
      )}
      {state.status === 'pending' && (
        <>
          <Button
            label={t(state.wasResent ? 'resent' : 'resend')}
            variant="secondary"
            isBusy={isBusy}
            onPress={() => onSubscribe(email)}
          />
          <Button
            label={t('changeAddress')}
            variant="text"
            isDisabled={isBusy}
            onPress={onUnsubscribe}
          />
        </>
      )}
      {state.status === 'confirmed' && (
        <Button
          label={t('unsubscribe')}
          variant="secondary"
          isBusy={isBusy}
          onPress={onUnsubscribe}
        />
      )}
    </View>
  );

  return (
    <FormScreen title={t('title')} onBack={onBack} footer={footer}>
      <View style={styles.summary} aria-live="polite">
        <View style={styles.illustration}>
          <Illustration
            name={ILLUSTRATIONS[state.status]}
            scale={isShort ? 0.6 : 0.8}
          />
        </View>
        {trip && (
          <Text
            variant="secondary"
            weight="semiBold"
            color={colors.primary}
            align="center"
            numberOfLines={2}
          >
            {trip.title}
          </Text>
        )}
        <Text variant="heading" align="center" role="heading">
          {t(`${state.status}.title`)}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {t(`${state.status}.message`, { email })}
        </Text>
      </View>
      {state.status === 'off' && (
        <FormTextField
          control={control}
          name="email"
          label={t('address')}
          placeholder={t('addressPlaceholder')}
          hint={t('addressHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      )}
    </FormScreen>
  );
}
