import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildBelt } from '@/api/generated';
import { Belt } from '@/components/Belt';
import { Column, ListCard, ListRow, SelectField, SelectionMark, Sheet } from '@/components/ui';

const MIN_ADULT_BELT_AGE = 16;
const ALL_BELTS = Object.values(ChildBelt);
const KIDS_BELTS = ALL_BELTS.slice(0, ALL_BELTS.indexOf('blue'));

interface ChildBeltFieldProps {
  age: number;
  value: ChildBelt;
  onChange: (belt: ChildBelt) => void;
}

export function ChildBeltField({ age, value, onChange }: ChildBeltFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const canHoldAdultBelt = age >= MIN_ADULT_BELT_AGE;

  function selectBelt(belt: ChildBelt): void {
    setIsOpen(false);
    if (belt !== value) {
      onChange(belt);
    }
  }

  return (
    <>
      <SelectField
        label={t('rank.belt')}
        valueLabel={t(`belts.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('rank.belt')}
          subtitle={canHoldAdultBelt ? undefined : t('kids.adultBeltHint')}
          onClose={() => setIsOpen(false)}
        >
          <ListCard>
            {(canHoldAdultBelt ? ALL_BELTS : KIDS_BELTS).map((belt) => (
              <ListRow
                key={belt}
                role="radio"
                aria-checked={belt === value}
                leading={
                  <Column aria-hidden>
                    <Belt belt={belt} stripes={0} />
                  </Column>
                }
                title={t(`belts.${belt}`)}
                trailing={<SelectionMark isSelected={belt === value} />}
                onPress={() => selectBelt(belt)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
