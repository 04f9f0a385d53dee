import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Footer,
  Header,
  ListSection,
  Screen,
  ScreenScroll,
  Text,
} from '../../../components';
import { colors } from '../../../theme/tokens';
import { CommandBlock } from '../components/CommandBlock';
import { GuideStep } from '../components/GuideStep';
import { SERVER_COMMANDS } from '../serverCommands';
import { styles } from './HostingGuideScreen.styles';

const STEPS = [
  { name: 'machine', command: null },
  { name: 'configure', command: SERVER_COMMANDS.configure },
  { name: 'start', command: SERVER_COMMANDS.start },
  { name: 'code', command: SERVER_COMMANDS.showLogs },
  { name: 'connect', command: null },
] as const;

const TIPS = [
  { name: 'remote', command: null },
  { name: 'newCode', command: SERVER_COMMANDS.createOwnerCode },
] as const;

interface HostingGuideViewProps {
  onBack(): void;
  onCopy(command: string): void;
  onConnect(): void;
}

export function HostingGuideView({
  onBack,
  onCopy,
  onConnect,
}: HostingGuideViewProps) {
  const { t } = useTranslation('onboarding');

  return (
    <Screen>
      <Header title={t('guide.title')} onBack={onBack} />
      <ScreenScroll hasBottomInset={false}>
        <Text color={colors.textSecondary} style={styles.intro}>
          {t('guide.intro')}
        </Text>
        <Card style={styles.steps}>
          {STEPS.map(({ name, command }, index) => (
            <GuideStep
              key={name}
              number={index + 1}
              title={t(`guide.steps.${name}.title`)}
              body={t(`guide.steps.${name}.body`)}
            >
              {command && <CommandBlock command={command} onCopy={onCopy} />}
            </GuideStep>
          ))}
        </Card>
        <ListSection title={t('guide.tipsTitle')}>
          {TIPS.map(({ name, command }) => (
            <View key={name} style={styles.tip}>
              <Text weight="semiBold">{t(`guide.tips.${name}.title`)}</Text>
              <Text variant="secondary" color={colors.textSecondary}>
                {t(`guide.tips.${name}.body`)}
              </Text>
              {command && <CommandBlock command={command} onCopy={onCopy} />}
            </View>
          ))}
        </ListSection>
      </ScreenScroll>
      <Footer>
        <Button
          label={t('welcome.connect')}
          icon={Server}
          onPress={onConnect}
        />
      </Footer>
    </Screen>
  );
}
