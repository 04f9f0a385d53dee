import ScanLine from 'lucide-react-native/icons/scan-line';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormScreen,
  FormTextField,
  InlineMessage,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { radii } from '../../../theme/tokens';
import { FormIntro } from '../components/FormIntro';
import {
  PREVIEW_HEIGHT,
  TripPreviewCard,
  type TripPreview,
} from '../components/TripPreviewCard';
import type { FollowFields, FollowValues } from '../formRules';

interface LinkEntryViewProps {
  control: Control<FollowFields, unknown, FollowValues>;
  preview?: TripPreview;
  isLoadingPreview: boolean;
  /** The previewed trip is already followed or authored on this phone. */
  isKnown: boolean;
  isSubmitting: boolean;
  onLinkChange(text: string): void;
  onLinkBlur(): void;
  onFocusName(): void;
  onPaste(): void;
  onScan(): void;
  onSubmit(): void;
  onBack(): void;
}

export function LinkEntryView({
  control,
  preview,
  isLoadingPreview,
  isKnown,
  isSubmitting,
  onLinkChange,
  onLinkBlur,
  onFocusName,
  onPaste,
  onScan,
  onSubmit,
  onBack,
}: LinkEntryViewProps) {
  const { t } = useTranslation('onboarding');

  return (
    <FormScreen
      onBack={onBack}
      footer={
        <Button
          label={t(isKnown ? 'link.open' : 'link.submit')}
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <FormIntro title={t('link.title')} subtitle={t('link.subtitle')} />
      <FormTextField
        control={control}
        name="link"
        label={t('link.label')}
        placeholder={t('link.placeholder')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onLinkChange}
        onBlur={onLinkBlur}
        onSubmitEditing={onFocusName}
        trailing={
          <Button
            label={t('link.paste')}
            variant="text"
            size="small"
            onPress={onPaste}
          />
        }
      />
      {!preview && !isLoadingPreview && (
        <Button
          label={t('link.scan')}
          icon={ScanLine}
          variant="text"
          size="small"
          onPress={onScan}
        />
      )}
      {isLoadingPreview && (
        <SkeletonGroup>
          <Skeleton height={PREVIEW_HEIGHT} radius={radii.photoCard} />
        </SkeletonGroup>
      )}
      {preview && <TripPreviewCard {...preview} />}
      {isKnown ? (
        <InlineMessage tone="success" message={t('link.alreadyKnown')} />
      ) : (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('name.label')}
            maxCodePoints={MAX_TEXT_LENGTH.displayName}
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="go"
            onSubmitEditing={() => onSubmit()}
          />
          <InlineMessage tone="neutral" message={t('link.privacyNote')} />
        </>
      )}
    </FormScreen>
  );
}
