import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseShareLink, type ShareLink } from '../../../domain/links';
import { useSettings, useSyncClient, useTripEntry } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../platform/ServicesContext';
import { describeLinkError } from '../errorMessages';
import { followSchema, type FollowValues } from '../formRules';
import { useTripPreview } from '../hooks/queries';
import { LinkEntryView } from './LinkEntryScreen.view';

function parseLinkOrNull(text: string): ShareLink | null {
  const result = parseShareLink(text);
  return result.ok ? result.value : null;
}

export function LinkEntryScreen({
  navigation,
  route: { params },
}: RootScreenProps<'LinkEntry'>) {
  const { t } = useTranslation('onboarding');
  const client = useSyncClient();
  const { clipboard } = useServices();
  const { displayName } = useSettings();
  const form = useForm({
    resolver: zodResolver(followSchema),
    defaultValues: { link: '', name: displayName },
  });
  const { clearErrors, setError, setValue } = form;
  const [previewedLink, setPreviewedLink] = useState<ShareLink | null>(null);
  const previousLength = useRef(0);
  const preview = useTripPreview(previewedLink);
  const knownTrip = useTripEntry(preview.data?.trip.id ?? '');
  const isKnown =
    knownTrip !== null && !knownTrip.isEnded && !form.formState.isSubmitting;

  const enterLink = useCallback(
    (text: string) => {
      previousLength.current = text.length;
      setValue('link', text, { shouldValidate: true });
      setPreviewedLink(parseLinkOrNull(text));
    },
    [setValue],
  );

  useEffect(() => {
    if (params?.link) {
      enterLink(params.link);
    }
  }, [params, enterLink]);

  useEffect(() => {
    if (preview.error) {
      setError('link', { message: describeLinkError(preview.error) });
    } else if (preview.data) {
      clearErrors('link');
    }
  }, [preview.error, preview.data, clearErrors, setError]);

  // A half-edited address must not receive the token, so typing waits for blur.
  function handleLinkChange(text: string) {
    const isPasted = text.length - previousLength.current > 1;
    previousLength.current = text.length;
    clearErrors('link');
    setPreviewedLink(isPasted ? parseLinkOrNull(text) : null);
  }

  async function pasteLink() {
    const text = (await clipboard.getText()).trim();
    if (text) {
      enterLink(text);
    } else {
      setError('link', { message: t('link.emptyClipboard') });
    }
  }

  function openTrip(tripId: string, link: ShareLink | null) {
    const isAuthored =
      knownTrip !== null && knownTrip.viewer.role !== 'follower';
    navigation.reset({
      index: 1,
      routes: [
        {
          name: 'Tabs',
          params: { screen: isAuthored ? 'Trips' : 'Following' },
        },
        { name: 'Trip', params: { tripId, stepId: link?.stepId ?? undefined } },
      ],
    });
  }

  async function followTrip({ link, name }: FollowValues) {
    try {
      openTrip(await client.following.followTrip({ link, name }), link);
    } catch (error) {
      setError('link', { message: describeLinkError(error) });
    }
  }

  return (
    <LinkEntryView
      control={form.control}
      preview={preview.data}
      isLoadingPreview={preview.isLoading}
      isKnown={isKnown}
      isSubmitting={form.formState.isSubmitting}
      onLinkChange={handleLinkChange}
      onLinkBlur={() =>
        setPreviewedLink(parseLinkOrNull(form.getValues('link')))
      }
      onFocusName={() => form.setFocus('name')}
      onPaste={pasteLink}
      onScan={() => navigation.navigate('QrScan')}
      onSubmit={
        isKnown
          ? () => openTrip(knownTrip.trip.id, previewedLink)
          : form.handleSubmit(followTrip)
      }
      onBack={navigation.goBack}
    />
  );
}
