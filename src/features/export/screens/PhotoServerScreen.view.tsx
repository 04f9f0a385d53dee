import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Banner,
  Button,
  FormScreen,
  FormTextField,
  IconButton,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../components';
import { colors, radii } from '../../../theme/tokens';
import { CardHeading } from '../components/CardHeading';
import type { PhotoServerForm } from '../hooks/usePhotoServerForm';
import {
  OPTIONAL_PERMISSION,
  REQUIRED_PERMISSIONS,
} from '../photoServer/checkConnection';
import type { ConnectionState } from '../photoServer/PhotoServerConnection';
import { styles } from './PhotoServerScreen.styles';

export interface PhotoServerViewProps extends Omit<PhotoServerForm, 'isDirty'> {
  status: ConnectionState['status'];
  isOffline: boolean;
  onReload(): void;
  onRemove(): void;
  onBack(): void;
}

function StatusBanner(props: PhotoServerViewProps) {
  const { t } = useTranslation(['export', 'common']);
  const { connectionInfo, errorMessage, status } = props;

  if (props.isOffline) {
    return (
      <Banner
        icon={CloudOff}
        title={t('common:offline.title')}
        message={t('settings.offlineMessage')}
      />
    );
  }
  if (errorMessage !== null) {
    return <Banner tone="danger" icon={CircleAlert} title={errorMessage} />;
  }
  if (connectionInfo) {
    const { version, canUpdateAssets } = connectionInfo;
    return (
      <Banner
        tone={canUpdateAssets ? 'success' : 'warning'}
        icon={CircleCheck}
        title={t('settings.connected', version)}
        message={t(
          canUpdateAssets ? 'settings.saved' : 'settings.savedWithoutUpdate',
        )}
      />
    );
  }
  if (status === 'unreadable') {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('failures.keychain')}
        action={{ label: t('common:actions.retry'), onPress: props.onReload }}
      />
    );
  }
  return status === 'needsAttention' ? (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('settings.needsAttention')}
      message={t('settings.needsAttentionMessage')}
    />
  ) : null;
}

function KeyHelp() {
  const { t } = useTranslation('export');

  return (
    <View style={styles.help}>
      <Text variant="secondary" weight="semiBold">
        {t('settings.keyHelpTitle')}
      </Text>
      <Text variant="secondary" color={colors.textSecondary}>
        {t('settings.keyHelp')}
      </Text>
      <View style={styles.permissions}>
        {[...REQUIRED_PERMISSIONS, OPTIONAL_PERMISSION].map(permission => (
          <Badge key={permission} label={permission} surface="white" />
        ))}
      </View>
    </View>
  );
}

export function PhotoServerView(props: PhotoServerViewProps) {
  const { t } = useTranslation('export');
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const { control, status, onBack, onSubmit } = props;
  const title = t('photoServer.title');

  if (status === 'loading') {
    return (
      <FormScreen title={title} onBack={onBack}>
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="55%" />
          <Skeleton width="90%" height={12} />
          <Skeleton height={56} radius={radii.control} />
          <Skeleton height={56} radius={radii.control} />
          <Skeleton height={160} radius={radii.card} />
        </SkeletonGroup>
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      onBack={onBack}
      footer={
        <Button
          label={t('settings.submit')}
          isBusy={props.isTesting}
          isDisabled={props.isOffline}
          onPress={onSubmit}
        />
      }
    >
      <CardHeading
        icon={Images}
        title={t('settings.intro')}
        subtitle={t('settings.introMessage')}
      />
      <FormTextField
        control={control}
        name="url"
        label={t('settings.url')}
        placeholder={t('settings.urlPlaceholder')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="apiKey"
        label={t('settings.apiKey')}
        secureTextEntry={!isKeyVisible}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
        trailing={
          <IconButton
            icon={isKeyVisible ? EyeOff : Eye}
            variant="muted"
            accessibilityLabel={t(
              isKeyVisible ? 'settings.hideKey' : 'settings.showKey',
            )}
            onPress={() => setIsKeyVisible(!isKeyVisible)}
          />
        }
      />
      <StatusBanner {...props} />
      <KeyHelp />
      {(status === 'connected' || status === 'needsAttention') && (
        <Button
          label={t('settings.remove')}
          variant="dangerText"
          size="small"
          onPress={props.onRemove}
        />
      )}
    </FormScreen>
  );
}
