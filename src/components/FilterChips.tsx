import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GamePhase, System } from '@/api/generated';

import { Chip, ChipGroup } from './ui';

interface FilterProps<Value> {
  /** Undefined applies no filter. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** More chips, at the end of the line. */
  children?: ReactNode;
}

interface FilterChipsProps<Value> extends FilterProps<Value> {
  allLabel: string;
  options: Value[];
  getOptionLabel: (option: Value) => string;
}

function FilterChips<Value extends string>({
  allLabel,
  options,
  getOptionLabel,
  value,
  onChange,
  children,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ChipGroup scrollable>
      <Chip role="radio" label={allLabel} isSelected={!value} onPress={() => onChange(undefined)} />
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option === value ? undefined : option)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}

export function SystemFilter({
  excludedSystem,
  ...filterProps
}: FilterProps<System> & { excludedSystem?: System }): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChips
      {...filterProps}
      allLabel={t('library.allSystems')}
      options={Object.values(System).filter((system) => system !== excludedSystem)}
      getOptionLabel={(system) => t(`systems.${system}`)}
    />
  );
}

export function PhaseFilter(filterProps: FilterProps<GamePhase>): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChips
      {...filterProps}
      allLabel={t('library.allPhases')}
      options={Object.values(GamePhase)}
      getOptionLabel={(phase) => t(`phases.${phase}`)}
    />
  );
}
