import Check from 'lucide-react-native/icons/check';
import Database from 'lucide-react-native/icons/database';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import {
  Header,
  ListRow,
  ListSection,
  Screen,
  ScreenScroll,
  Text,
  Touchable,
} from '../../../components';
import { formatByteSize } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { UsageCard } from '../components/UsageCard';
import { styles } from './OfflineCacheScreen.styles';

const BYTE_LIMITS = [250e6, 500e6, 1e9, 2e9, 5e9];

interface OfflineCacheViewProps {
  byteSize: number;
  byteLimit: number;
  onLimitChange(byteLimit: number): void;
  onClear(): void;
  onBack(): void;
}

export function OfflineCacheView({
  byteSize,
  byteLimit,
  onLimitChange,
  onClear,
  onBack,
}: OfflineCacheViewProps) {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <Header title={t('cache.title')} onBack={onBack} />
      <ScreenScroll>
        <UsageCard
          icon={Database}
          title={t('cache.usage', {
            used: formatByteSize(byteSize),
            limit: formatByteSize(byteLimit),
          })}
          subtitle={t('cache.explanation')}
          usedFraction={byteSize / byteLimit}
        />
        <ListSection
          title={t('cache.limitTitle')}
          footer={t('cache.limitNote')}
        >
          {BYTE_LIMITS.map(option => (
            <Touchable
              key={option}
              feedback="highlight"
              accessibilityRole="radio"
              aria-checked={option === byteLimit}
              onPress={() => onLimitChange(option)}
              style={styles.option}
            >
              <Text>{formatByteSize(option)}</Text>
              {option === byteLimit && (
                <Check size={20} color={colors.primary} />
              )}
            </Touchable>
          ))}
        </ListSection>
        <ListSection>
          <ListRow
            isDestructive
            icon={Trash}
            title={t('cache.clear')}
            onPress={onClear}
          />
        </ListSection>
      </ScreenScroll>
    </Screen>
  );
}
