import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { type TextLimits, useValidators } from '@/hooks/useValidators';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The field's generated OpenAPI schema, so that the form and the server share one rule. */
  limits: TextLimits;
}

/** A TextField bound to react-hook-form. Overlong text is reported, never truncated. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limits,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { validateText } = useValidators();
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: (text) => validateText(text, limits) }}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message ?? errorMessage}
        />
      )}
    />
  );
}
