import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fieldStyles, Row, Text, TextInput } from '@/components/ui';
import { createRange } from '@/lib/arrays';
import { colors, spacing } from '@/theme';

import { CODE_LENGTH, extractSignInCode } from './signInCode';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that autofill and paste work as in any field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden>
        {createRange(CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              fieldStyles.box,
              styles.box,
              hasError && fieldStyles.invalid,
              index === code.length && fieldStyles.focused,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        // With `caretHidden` instead, Android shows no Paste menu.
        selectionColor={colors.transparent}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 64, justifyContent: 'center', paddingHorizontal: spacing.none },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.field,
  },
});
