import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link from 'lucide-react-native/icons/link';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Card,
  Logo,
  Screen,
  Text,
  Touchable,
} from '../../../components';
import { colors } from '../../../theme/tokens';
import { GuideStep } from '../components/GuideStep';
import {
  LANDSCAPE_SIZE,
  WelcomeLandscape,
} from '../components/WelcomeLandscape';
import { styles } from './WelcomeScreen.styles';

const STEP_NAMES = ['start', 'code', 'connect'] as const;

interface WelcomeViewProps {
  onConnect(): void;
  onOpenLink(): void;
  onShowGuide(): void;
}

export function WelcomeView({
  onConnect,
  onOpenLink,
  onShowGuide,
}: WelcomeViewProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // A wider phone gets a taller picture, so that the sky is not cropped.
  const heroHeight =
    LANDSCAPE_SIZE.height * Math.max(1, width / LANDSCAPE_SIZE.width);

  return (
    <Screen background="card" hasLightStatusBar>
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={[styles.hero, { minHeight: heroHeight }]}>
          <WelcomeLandscape />
          <View style={styles.brand}>
            <Logo size={32} isInverted />
            <Text
              variant="headline"
              color={colors.onDark}
              maxFontSizeMultiplier={1.3}
            >
              {t('common:appName')}
            </Text>
          </View>
          <Text
            variant="title"
            color={colors.onDark}
            accessibilityRole="header"
            allowFontScaling={false}
          >
            {t('welcome.headline')}
          </Text>
        </View>
        <View style={styles.panel}>
          <Button
            label={t('welcome.connect')}
            icon={Server}
            onPress={onConnect}
          />
          <Button
            label={t('welcome.openLink')}
            icon={Link}
            variant="secondary"
            onPress={onOpenLink}
          />
          <Text variant="caption" color={colors.textMuted} align="center">
            {t('welcome.followerNote')}
          </Text>
          <Card style={styles.guide}>
            <Text variant="headline" accessibilityRole="header">
              {t('welcome.guideTitle')}
            </Text>
            {STEP_NAMES.map((name, index) => (
              <GuideStep
                key={name}
                number={index + 1}
                title={t(`welcome.steps.${name}.title`)}
                body={t(`welcome.steps.${name}.body`)}
              />
            ))}
            <Touchable onPress={onShowGuide} style={styles.guideLink}>
              <Text
                variant="secondary"
                weight="semiBold"
                color={colors.primary}
              >
                {t('welcome.showGuide')}
              </Text>
              <ChevronRight size={16} color={colors.primary} />
            </Touchable>
          </Card>
        </View>
      </ScrollView>
      {/* Keeps the light status bar readable when the white panel scrolls under it. */}
      <View style={[styles.statusBarBacking, { height: insets.top }]} />
    </Screen>
  );
}
