import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExpiringCode } from '../../../api';
import {
  Button,
  EmptyState,
  QrCode,
  Sheet,
  Text,
  useCopyText,
  useShareText,
} from '../../../components';
import {
  PrivateAddressNote,
  useCurrentTimeMs,
} from '../../../components/remote';
import { buildConnectAppLink, formatCode } from '../../../domain/links';
import { colors } from '../../../theme/tokens';
import { CodeBlock } from './CodeBlock';
import { styles } from './codeSheet.styles';

interface SignInCodeSheetProps extends ExpiringCode {
  serverUrl: string;
  title: string;
  instructions: string;
  /** The first line of the shared message. Without it, "Send" is not offered. */
  messageIntro?: string;
  isOpen: boolean;
  isRenewing: boolean;
  onRenew(): void;
  onClose(): void;
}

function CodeDetails({
  code,
  serverUrl,
  instructions,
  messageIntro,
}: SignInCodeSheetProps) {
  const { t } = useTranslation('devices');
  const shareText = useShareText();
  const copyText = useCopyText();
  const appLink = buildConnectAppLink(serverUrl, code);

  function sendCode(intro: string) {
    const values = { intro, serverUrl, appLink, code: formatCode(code) };
    shareText(t('code.message', values));
  }

  return (
    <View style={styles.content}>
      <Text variant="secondary" color={colors.textSecondary} align="center">
        {instructions}
      </Text>
      <View style={styles.qrCode}>
        <QrCode
          value={appLink}
          size={176}
          accessibilityLabel={t('code.qrCode')}
        />
      </View>
      <CodeBlock code={code} serverUrl={serverUrl} />
      <PrivateAddressNote url={serverUrl} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('code.copy')}
          onPress={() => copyText(formatCode(code))}
          style={styles.button}
        />
        {messageIntro !== undefined && (
          <Button
            icon={Share}
            label={t('code.send')}
            onPress={() => sendCode(messageIntro)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

/** A single-use code for the connect form, as text and as a QR code. */
export function SignInCodeSheet(props: SignInCodeSheetProps) {
  const { t } = useTranslation('devices');
  const expiry = new Date(props.expiresAt);
  const isExpired = expiry.getTime() <= useCurrentTimeMs();
  const time = expiry.toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });

  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={props.title}
      subtitle={t('code.validity', { time })}
    >
      {isExpired ? (
        <EmptyState
          isCompact
          illustration="link"
          title={t('code.expiredTitle')}
          message={t('code.expiredMessage')}
          action={{
            label: t('code.renew'),
            isBusy: props.isRenewing,
            onPress: props.onRenew,
          }}
        />
      ) : (
        <CodeDetails {...props} />
      )}
    </Sheet>
  );
}
