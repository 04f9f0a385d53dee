import SystemPicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '../../../components';
import { colors, radii, spacing } from '../../../theme/tokens';
import type { DateTimePickerProps } from '../../components';

export function IosDateTimePicker({
  mode,
  value,
  minimumDate,
  title,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  // The system picker shows `minimumDate` for an earlier value, without an event.
  const [selection, setSelection] = useState(
    minimumDate && value < minimumDate ? minimumDate : value,
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Button
              label={t('actions.cancel')}
              variant="text"
              size="small"
              onPress={onCancel}
            />
            <Text variant="headline" align="center" style={styles.title}>
              {title}
            </Text>
            <Button
              label={t('actions.done')}
              variant="text"
              size="small"
              onPress={() => onConfirm(selection)}
            />
          </View>
          <SystemPicker
            mode={mode}
            display="inline"
            value={selection}
            minimumDate={minimumDate}
            accentColor={colors.primary}
            onValueChange={(_event, date) => setSelection(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radii.photoCard,
    borderTopRightRadius: radii.photoCard,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1 },
});
