import { type ReactNode, useState } from 'react';

import { OptionSheet, SelectField } from './ui';

const NO_VALUE = 0;

interface OptionalSelectProps<Value> {
  label: string;
  /** The label of the choice that sets `value` to null. */
  emptyLabel: string;
  /** Must not include 0, which stands for no value. */
  options: Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value | null) => void;
  errorMessage?: string;
}

/** A field that chooses one of `options` in a sheet, or none. */
export function OptionalSelect<Value extends string | number>({
  label,
  emptyLabel,
  options,
  getOptionLabel,
  value,
  onChange,
  errorMessage,
}: OptionalSelectProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLabel(option: Value | typeof NO_VALUE): string {
    return option === NO_VALUE ? emptyLabel : getOptionLabel(option);
  }

  return (
    <>
      <SelectField
        label={label}
        valueLabel={getLabel(value ?? NO_VALUE)}
        errorMessage={errorMessage}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<Value | typeof NO_VALUE>
          title={label}
          options={[NO_VALUE, ...options]}
          getOptionLabel={getLabel}
          value={value ?? NO_VALUE}
          onSelect={(option) => {
            setIsSheetOpen(false);
            onChange(option === NO_VALUE ? null : option);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
