import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogIn from 'lucide-react-native/icons/log-in';
import Pencil from 'lucide-react-native/icons/pencil';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Card,
  IconTile,
  ListRow,
  ListSection,
  Text,
  Touchable,
  WrappingRow,
} from '../../../components';
import { formatServerHost } from '../../../domain/serverHost';
import { formatByteSize } from '../../../i18n';
import type { Session } from '../../../sync';
import { colors, spacing } from '../../../theme/tokens';

const CONNECTION_TONES = {
  checking: 'neutral',
  online: 'success',
  offline: 'neutral',
  unreachable: 'warning',
  outdated: 'warning',
} as const;

export type Connection = keyof typeof CONNECTION_TONES;

export type Account =
  | { type: 'none' }
  | { type: 'expired'; serverUrl: string }
  | {
      type: 'signedIn';
      session: Session;
      connection: Connection;
      deviceCount?: number;
      freeBytes?: number;
    };

export interface AccountSectionProps {
  account: Account;
  onConnect(): void;
  onShowGuide(): void;
  onRename(): void;
  onOpenDevices(): void;
  onOpenServer(): void;
}

export function AccountSection({
  account,
  onConnect,
  onShowGuide,
  onRename,
  onOpenDevices,
  onOpenServer,
}: AccountSectionProps) {
  const { t } = useTranslation('settings');

  if (account.type !== 'signedIn') {
    const isExpired = account.type === 'expired';
    return (
      <Card style={styles.offer}>
        <View style={styles.row}>
          <IconTile
            icon={isExpired ? LogIn : Server}
            tone={isExpired ? 'warning' : 'primary'}
          />
          <View style={styles.labels}>
            <Text weight="semiBold">{t(`account.${account.type}.title`)}</Text>
            <Text variant="secondary" color={colors.textMuted}>
              {isExpired
                ? t('account.expired.message', {
                    host: formatServerHost(account.serverUrl),
                  })
                : t('account.none.message')}
            </Text>
          </View>
        </View>
        <Button
          label={t(`account.${account.type}.action`)}
          size="small"
          onPress={onConnect}
        />
        {!isExpired && (
          <Button
            label={t('account.showGuide')}
            variant="tint"
            size="small"
            onPress={onShowGuide}
          />
        )}
      </Card>
    );
  }

  const { session, connection, deviceCount, freeBytes } = account;
  return (
    <ListSection>
      <Touchable
        feedback="highlight"
        accessibilityHint={t('account.renameHint')}
        onPress={onRename}
        style={[styles.row, styles.profile]}
      >
        <Avatar name={session.name} size={44} />
        <WrappingRow
          trailing={
            <Badge
              label={t(`account.connection.${connection}`)}
              tone={CONNECTION_TONES[connection]}
            />
          }
        >
          <View style={styles.nameLine}>
            <Text weight="semiBold" numberOfLines={1} style={styles.name}>
              {session.name}
            </Text>
            <Pencil size={14} color={colors.textMuted} />
          </View>
          <Text variant="secondary" color={colors.textMuted} numberOfLines={2}>
            {t('account.summary', {
              role: t(`account.roles.${session.role}`),
              host: formatServerHost(session.serverUrl),
            })}
          </Text>
        </WrappingRow>
      </Touchable>
      <ListRow
        icon={Smartphone}
        title={t('account.devices')}
        value={deviceCount?.toLocaleString()}
        onPress={onOpenDevices}
      />
      <ListRow
        icon={HardDrive}
        title={t('account.server')}
        value={
          freeBytes === undefined
            ? undefined
            : t('account.freeSpace', { size: formatByteSize(freeBytes) })
        }
        onPress={onOpenServer}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  profile: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  labels: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
