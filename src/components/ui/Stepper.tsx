import { type ReactNode, type Ref, useState } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type TextInput as NativeTextInput,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { type IntegerLimits, useValidators } from '@/hooks/useValidators';
import { clamp } from '@/lib/numbers';
import { spacing } from '@/theme';

import { Field, type FieldProps, fieldStyles } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { TextInput } from './TextInput';

const DIGIT_WIDTH = 11;

interface StepperProps extends FieldProps {
  /** NaN while the typed text is not a whole number. */
  value: number;
  onChange: (value: number) => void;
  limits: IntegerLimits;
  step?: number;
  unit?: string;
  ref?: Ref<NativeTextInput>;
}

function parseInteger(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** A whole number that can be stepped or typed. */
function Stepper({
  value,
  onChange,
  limits,
  step = 1,
  unit,
  ref,
  ...fieldProps
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState('');
  const text = Number.isFinite(value) ? String(value) : typedText;
  const { label, errorMessage } = fieldProps;

  function changeBy(difference: number): void {
    onChange(clamp((value || 0) + difference, limits.minimum, limits.maximum));
  }

  function handleChangeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseInteger(nextText));
  }

  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, styles.box, !!errorMessage && fieldStyles.invalid]}>
        <IconButton
          icon="remove"
          size={20}
          label={t('common.decrease', { label })}
          disabled={value <= limits.minimum}
          onPress={() => changeBy(-step)}
        />
        <Row flex gap="xs">
          <TextInput
            ref={ref}
            aria-label={label}
            variant="bodyStrong"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={text}
            onChangeText={handleChangeText}
            style={[
              styles.grow,
              {
                width: Math.max(text.length, 1) * DIGIT_WIDTH * fontScale,
                textAlign: unit ? 'right' : 'center',
              },
            ]}
          />
          {unit ? (
            <Text variant="bodyStrong" numberOfLines={1} style={styles.grow}>
              {unit}
            </Text>
          ) : null}
        </Row>
        <IconButton
          icon="add"
          size={20}
          label={t('common.increase', { label })}
          disabled={value >= limits.maximum}
          onPress={() => changeBy(step)}
        />
      </View>
    </Field>
  );
}

interface FormStepperProps<Values extends FieldValues> extends Omit<
  StepperProps,
  'value' | 'onChange'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
}

/** A Stepper bound to react-hook-form. */
export function FormStepper<Values extends FieldValues>({
  control,
  name,
  errorMessage,
  ...stepperProps
}: FormStepperProps<Values>): ReactNode {
  const { validateInteger } = useValidators();
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: (value) => validateInteger(value, stepperProps.limits) }}
      render={({ field, fieldState }) => (
        <Stepper
          {...stepperProps}
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          errorMessage={fieldState.error?.message ?? errorMessage}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.none, paddingHorizontal: spacing.xxs },
  grow: { flexGrow: 1, flexShrink: 1 },
});
