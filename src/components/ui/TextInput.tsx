import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { colors, sizes, type TextVariant, typography } from '@/theme';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A borderless themed input. Inside a sheet, it makes the sheet avoid the keyboard. */
export function TextInput({ variant = 'body', style, ...inputProps }: TextInputProps): ReactNode {
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    isInSheet ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  const { fontFamily, fontSize } = typography[variant];
  return (
    <Input
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'relative',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
