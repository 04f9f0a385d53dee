import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Header,
  Illustration,
  Screen,
  ScreenScroll,
  Text,
  useIsShort,
} from '../../../components';
import { REQUIRED_SERVER_VERSION } from '../../../domain/version';
import { colors } from '../../../theme/tokens';
import { CommandBlock } from '../components/CommandBlock';
import { GuideStep } from '../components/GuideStep';
import { SERVER_COMMANDS } from '../serverCommands';
import { styles } from './UpdateServerScreen.styles';

interface UpdateServerViewProps {
  version: string;
  onBack(): void;
  onCopy(command: string): void;
}

export function UpdateServerView({
  version,
  onBack,
  onCopy,
}: UpdateServerViewProps) {
  const { t } = useTranslation('onboarding');
  const isShort = useIsShort();

  return (
    <Screen>
      <Header onBack={onBack} />
      <ScreenScroll>
        <View style={styles.summary}>
          <Illustration name="server" scale={isShort ? 0.6 : 0.9} />
          <Text
            variant="heading"
            align="center"
            accessibilityRole="header"
            style={styles.title}
          >
            {t('update.title')}
          </Text>
          <Text color={colors.textSecondary} align="center">
            {t('update.message', {
              version,
              requiredVersion: REQUIRED_SERVER_VERSION,
            })}
          </Text>
        </View>
        <Card style={styles.steps}>
          <GuideStep
            number={1}
            title={t('update.steps.download.title')}
            body={t('update.steps.download.body')}
          />
          <GuideStep
            number={2}
            title={t('update.steps.restart.title')}
            body={t('update.steps.restart.body')}
          >
            <CommandBlock command={SERVER_COMMANDS.rebuild} onCopy={onCopy} />
          </GuideStep>
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
