import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing } from '../../theme/tokens';
import { Banner } from '../status/Banner';
import { MESSAGE_ICONS, type MessageTone } from '../status/InlineMessage';

const VISIBILITY_MS = { success: 2500, neutral: 4000, danger: 5000 };

function renderToast(tone: MessageTone, message: string | undefined) {
  return message === undefined ? null : (
    <View style={styles.toast}>
      <Banner
        isFloating
        tone={tone}
        icon={MESSAGE_ICONS[tone]}
        title={message}
      />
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

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
});
