import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Sheet, Text, useCopyText } from '../../../components';
import { formatCode } from '../../../domain/links';
import { colors } from '../../../theme/tokens';
import { CodeBlock } from './CodeBlock';
import { styles } from './codeSheet.styles';

interface RecoveryCodeSheetProps {
  code: string;
  serverUrl: string;
  isOpen: boolean;
  onClose(): void;
}

export function RecoveryCodeSheet({
  code,
  serverUrl,
  isOpen,
  onClose,
}: RecoveryCodeSheetProps) {
  const { t } = useTranslation('devices');
  const copyText = useCopyText();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('recovery.sheetTitle')}>
      <View style={styles.content}>
        <Text variant="secondary" color={colors.textSecondary}>
          {t('recovery.instructions')}
        </Text>
        <CodeBlock code={code} serverUrl={serverUrl} />
        <Banner
          tone="warning"
          icon={EyeOff}
          title={t('recovery.shownOnce')}
          message={t('recovery.warning')}
        />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={Copy}
            label={t('code.copy')}
            onPress={() => copyText(formatCode(code))}
            style={styles.button}
          />
          <Button
            label={t('recovery.saved')}
            onPress={onClose}
            style={styles.button}
          />
        </View>
      </View>
    </Sheet>
  );
}
