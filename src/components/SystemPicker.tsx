import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { System } from '@/api/generated';
import { toggleItem } from '@/lib/arrays';

import { Button, Chip, ChipGroup, Field, Sheet } from './ui';

interface SystemPickerProps {
  label: string;
  value: System[];
  onChange: (systems: System[]) => void;
  /** Shown as chips before the user opens the full list. */
  suggestions: System[];
}

/** Chooses any number of systems. */
export function SystemPicker({
  label,
  value,
  onChange,
  suggestions,
}: SystemPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderChip(system: System): ReactNode {
    return (
      <Chip
        key={system}
        role="checkbox"
        label={t(`systems.${system}`)}
        accessibilityLabel={`${label}, ${t(`systems.${system}`)}`}
        isSelected={value.includes(system)}
        onPress={() => onChange(toggleItem(value, system))}
      />
    );
  }

  return (
    <Field label={label}>
      <ChipGroup>
        {[...new Set([...suggestions, ...value])].map(renderChip)}
        <Chip
          label={t('common.more')}
          accessibilityLabel={`${label}, ${t('common.more')}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <Sheet
          title={label}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />}
        >
          <ChipGroup>{Object.values(System).map(renderChip)}</ChipGroup>
        </Sheet>
      )}
    </Field>
  );
}
