import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import { countCodePoints } from '../../domain/limits';
import { colors, spacing, typography } from '../../theme/tokens';
import { useMaxFontScale } from '../basics/FontScaleLimit';
import { FieldFrame, type FieldMessages } from './FieldFrame';

/** The share of `maxCodePoints` from which the counter shows. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'maxLength'>, FieldMessages {
  label: string;
  value: string;
  /** Only drives the counter: pasted text is never truncated. */
  maxCodePoints?: number;
  isInSheet?: boolean;
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  success,
  hint,
  maxCodePoints = Infinity,
  isInSheet = false,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);
  const counter =
    length >= maxCodePoints * COUNTER_THRESHOLD
      ? t('field.length', { length, maxLength: maxCodePoints })
      : undefined;
  // The sheet's input forwards a TextInput ref, but its type omits that.
  const Input = isInSheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <FieldFrame {...{ label, error, success, hint, isFocused, counter }}>
      <Input
        accessibilityLabel={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={maxFontScale}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A lineHeight misaligns the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.lg,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { paddingRight: spacing.md },
});
