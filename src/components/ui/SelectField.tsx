import type { ReactNode } from 'react';

import { Field, type FieldProps, fieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueLabel: string;
  isPlaceholder?: boolean;
  icon?: IconName;
  onPress: () => void;
}

/** Shows a chosen value, and opens a sheet or a picker when pressed. */
export function SelectField({
  valueLabel,
  isPlaceholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueLabel}`}
        onPress={onPress}
        style={[fieldStyles.box, !!fieldProps.errorMessage && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Text flex numberOfLines={1} color={isPlaceholder ? 'muted' : 'text'}>
          {valueLabel}
        </Text>
        {!icon && <Icon name="chevron-down" size={16} color="muted" />}
      </Touchable>
    </Field>
  );
}
