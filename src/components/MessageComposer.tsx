import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type TextInput as NativeTextInput,
  StyleSheet,
  View,
} from 'react-native';

import { type TextLimits, useValidators } from '@/hooks/useValidators';
import { colors, radii, sizes, spacing } from '@/theme';

import { Field, fieldStyles, GradientFill, Icon, Row, TextInput, Touchable } from './ui';

interface MessageComposerProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  /** The generated OpenAPI schema of the text. */
  limits: TextLimits;
  onChangeText: (text: string) => void;
  /** Receives valid, trimmed text. The caller clears `value`. */
  onSend: (text: string) => void;
  isBusy?: boolean;
  isSendDisabled?: boolean;
  inputRef?: Ref<NativeTextInput>;
}

/** A growing text field with a send button, for the footer of a Screen. */
export function MessageComposer({
  label,
  value,
  limits,
  onChangeText,
  onSend,
  isBusy = false,
  isSendDisabled = false,
  inputRef,
}: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const { validateText } = useValidators();
  const [isFocused, setIsFocused] = useState(false);
  const text = value.trim();
  const errorMessage = text ? validateText(text, limits) : undefined;
  const canSend = text !== '' && !errorMessage && !isSendDisabled;

  return (
    <Field label={label} isLabelHidden errorMessage={errorMessage}>
      <Row align="flex-end">
        <View
          style={[
            fieldStyles.box,
            styles.box,
            isFocused && fieldStyles.focused,
            !!errorMessage && fieldStyles.invalid,
          ]}
        >
          <TextInput
            ref={inputRef}
            multiline
            aria-label={label}
            placeholder={label}
            autoComplete="off"
            value={value}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            numberOfLines={value === '' ? 1 : undefined}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={t('chat.send')}
          aria-busy={isBusy}
          disabled={!canSend || isBusy}
          onPress={() => onSend(text)}
          style={[styles.sendButton, !canSend && styles.disabled]}
        >
          <GradientFill name="primary" radius={radii.pill} />
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="arrow-up" size={24} color="onPrimary" />
          )}
        </Touchable>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, paddingHorizontal: spacing.lg, borderRadius: radii.sheet },
  input: { flex: 1, maxHeight: 132, paddingTop: 14, paddingBottom: 14 },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  disabled: { opacity: 0.6 },
});
