import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormScreen, FormTextField } from '../../../components';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import type { ServerInfo } from '../../../sync';
import { FormIntro } from '../components/FormIntro';
import type { ConnectFields, ConnectValues } from '../formRules';
import { styles } from './ServerConnectScreen.styles';

/** A first sign-in, a further invite, or a sign-in after the session ended. */
export type ConnectMode = 'first' | 'invite' | 'expired';

interface ServerConnectViewProps {
  mode: ConnectMode;
  control: Control<ConnectFields, unknown, ConnectValues>;
  server?: Pick<ServerInfo, 'version' | 'isOutdated'>;
  isCheckingServer: boolean;
  isSubmitting: boolean;
  onServerUrlChange(): void;
  onServerUrlBlur(): void;
  onFocusField(name: keyof ConnectFields): void;
  onSubmit(): void;
  onScan(): void;
  onShowUpdateGuide(version: string): void;
  onBack(): void;
}

export function ServerConnectView({
  mode,
  control,
  server,
  isCheckingServer,
  isSubmitting,
  onServerUrlChange,
  onServerUrlBlur,
  onFocusField,
  onSubmit,
  onScan,
  onShowUpdateGuide,
  onBack,
}: ServerConnectViewProps) {
  const { t } = useTranslation('onboarding');
  const asksForName = mode === 'first';
  const foundMessage =
    server && !server.isOutdated
      ? t('connect.found', { version: server.version })
      : undefined;

  return (
    <FormScreen
      onBack={onBack}
      footer={
        <Button
          label={t('connect.submit')}
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <FormIntro
        title={t(`connect.intro.${mode}.title`)}
        subtitle={t(`connect.intro.${mode}.subtitle`)}
      />
      <FormTextField
        control={control}
        name="serverUrl"
        label={t('connect.serverUrl')}
        placeholder={t('connect.serverUrlPlaceholder')}
        success={foundMessage}
        hint={isCheckingServer ? t('connect.checking') : undefined}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onServerUrlChange}
        onBlur={onServerUrlBlur}
        onSubmitEditing={() => onFocusField('code')}
      />
      {server?.isOutdated && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('connect.outdatedTitle', { version: server.version })}
          message={t('connect.outdatedMessage')}
          onPress={() => onShowUpdateGuide(server.version)}
        />
      )}
      <FormTextField
        control={control}
        name="code"
        label={t(mode === 'expired' ? 'connect.signInCode' : 'connect.code')}
        placeholder={t('connect.codePlaceholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType={asksForName ? 'next' : 'go'}
        submitBehavior="submit"
        inputStyle={styles.code}
        onSubmitEditing={() =>
          asksForName ? onFocusField('name') : onSubmit()
        }
      />
      {asksForName && (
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
      )}
      <Button
        label={t('connect.scan')}
        icon={ScanLine}
        variant="text"
        size="small"
        onPress={onScan}
      />
    </FormScreen>
  );
}
