import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Footer,
  Header,
  Screen,
  ScreenScroll,
  Text,
  Touchable,
} from '../../../components';
import { colors } from '../../../theme/tokens';
import { styles } from './EditConflictScreen.styles';

export interface TextVersion {
  source: 'local' | 'server' | 'both';
  text: string;
}

interface EditConflictViewProps {
  /** Empty once the conflict is resolved. */
  versions: TextVersion[];
  selectedSource: TextVersion['source'];
  isBusy: boolean;
  onBack(): void;
  onSelect(source: TextVersion['source']): void;
  onConfirm(): void;
}

interface VersionChoiceProps {
  version: TextVersion;
  isSelected: boolean;
  onPress(): void;
}

function VersionChoice({ version, isSelected, onPress }: VersionChoiceProps) {
  const { t } = useTranslation('steps');
  const Mark = isSelected ? CircleCheck : Circle;

  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.choice, isSelected && styles.selectedChoice]}
    >
      <View style={styles.choiceHeader}>
        <Text weight="semiBold" style={styles.choiceTitle}>
          {t(`conflict.version.${version.source}`)}
        </Text>
        <Mark
          size={22}
          color={isSelected ? colors.primary : colors.textMuted}
        />
      </View>
      {version.source !== 'both' && (
        <Text color={version.text ? colors.textSecondary : colors.textMuted}>
          {version.text || t('conflict.emptyText')}
        </Text>
      )}
    </Touchable>
  );
}

export function EditConflictView(props: EditConflictViewProps) {
  const { versions, selectedSource, onBack } = props;
  const { t } = useTranslation('steps');

  return (
    <Screen>
      <Header title={t('conflict.title')} onBack={onBack} />
      {versions.length === 0 ? (
        <EmptyState
          illustration="done"
          title={t('conflict.resolved.title')}
          message={t('conflict.resolved.message')}
          action={{ label: t('unavailable.action'), onPress: onBack }}
        />
      ) : (
        <>
          <ScreenScroll hasBottomInset={false}>
            <Text variant="secondary" color={colors.textSecondary}>
              {t('conflict.explanation')}
            </Text>
            <View accessibilityRole="radiogroup" style={styles.choices}>
              {versions.map(version => (
                <VersionChoice
                  key={version.source}
                  version={version}
                  isSelected={version.source === selectedSource}
                  onPress={() => props.onSelect(version.source)}
                />
              ))}
            </View>
          </ScreenScroll>
          <Footer>
            <Button
              label={t(`conflict.confirm.${selectedSource}`)}
              isBusy={props.isBusy}
              onPress={props.onConfirm}
            />
          </Footer>
        </>
      )}
    </Screen>
  );
}
