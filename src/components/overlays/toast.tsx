import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing } from '../../theme/tokens';
import { FontScaleLimit } from '../basics/FontScaleLimit';
import { HEADER_BAR_HEIGHT } from '../layout/Header';
import { Banner } from '../status/Banner';
import { MESSAGE_ICONS, type MessageTone } from '../status/InlineMessage';

const VISIBILITY_MS = { success: 2500, neutral: 4000, danger: 5000 };

function renderToast(tone: MessageTone, message: string | undefined) {
  return message === undefined ? null : (
    <View style={styles.toast}>
      <FontScaleLimit>
        <Banner
          isFloating
          tone={tone}
          icon={MESSAGE_ICONS[tone]}
          title={message}
        />
      </FontScaleLimit>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('success', text1),
  danger: ({ text1 }) => renderToast('danger', text1),
  neutral: ({ text1 }) => renderToast('neutral', text1),
};

export function showToast(
  message: string,
  tone: MessageTone = 'neutral',
): void {
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: VISIBILITY_MS[tone],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A toast sits below the header's buttons and passes touches to what it covers. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + HEADER_BAR_HEIGHT + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
});
