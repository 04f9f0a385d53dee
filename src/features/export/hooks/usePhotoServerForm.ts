import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';

import { createParsedRule } from '../../../components';
import { i18n } from '../../../i18n';
import { toFailure, type Failure } from '../jobs/failures';
import { formatFailure } from '../labels';
import type { ConnectionInfo } from '../photoServer/checkConnection';
import {
  parseApiKey,
  parsePhotoServerUrl,
  type PhotoServerConfig,
} from '../photoServer/config';
import type { PhotoServerConnection } from '../photoServer/PhotoServerConnection';

const FIELDS_BY_FAILURE: Partial<
  Record<Failure['code'], keyof PhotoServerConfig>
> = {
  unreachable: 'url',
  notPhotoServer: 'url',
  redirected: 'url',
  wrongKey: 'apiKey',
  missingPermission: 'apiKey',
};

const configSchema = z.object({
  url: createParsedRule(parsePhotoServerUrl, reason =>
    i18n.t(`export:settings.urlErrors.${reason}`),
  ),
  apiKey: createParsedRule(parseApiKey, reason =>
    reason === 'empty'
      ? i18n.t('export:settings.apiKeyErrors.empty')
      : i18n.t('export:settings.apiKeyErrors.malformed'),
  ),
});

export const EMPTY_CONFIG: PhotoServerConfig = { url: '', apiKey: '' };

export interface PhotoServerForm {
  control: Control<PhotoServerConfig, unknown, PhotoServerConfig>;
  isDirty: boolean;
  isTesting: boolean;
  /** The result of the last test, until a field changes. */
  connectionInfo: ConnectionInfo | null;
  /** A failure that belongs to neither field. */
  errorMessage: string | null;
  onSubmit(): void;
}

export function usePhotoServerForm(
  connection: PhotoServerConnection,
  savedConfig: PhotoServerConfig | null,
): PhotoServerForm {
  const [info, setInfo] = useState<ConnectionInfo | null>(null);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(configSchema),
    values: savedConfig ?? EMPTY_CONFIG,
  });
  const { errors, isDirty, isSubmitting } = formState;

  const onSubmit = handleSubmit(async config => {
    // The keyboard would cover the result.
    Keyboard.dismiss();
    setInfo(null);
    try {
      setInfo(await connection.saveConfig(config));
      reset(config);
    } catch (error) {
      const failure = toFailure(error);
      setError(FIELDS_BY_FAILURE[failure.code] ?? 'root', {
        message: formatFailure(failure),
      });
    }
  });

  return {
    control,
    isDirty,
    isTesting: isSubmitting,
    connectionInfo: savedConfig && !isDirty ? info : null,
    errorMessage: errors.root?.message ?? null,
    onSubmit,
  };
}
