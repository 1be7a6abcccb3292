import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialRow } from '@/components/feedback/MaterialRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Cover, EmptyState, QueryList, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { getFocusLabel } from '@/i18n/focusLabel';
import { deriveHue } from '@/lib/hue';
import type { ScreenProps } from '@/navigation/types';
import { useMaterials } from '@/queries/materials';

export function FocusScreen({ route }: ScreenProps<'Focus'>): ReactNode {
  const { focus } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const materialsQuery = useMaterials(focus.area);
  return (
    <Screen header={<StackHeader title={t('feedback.focusTitle')} />}>
      <QueryList
        compact
        query={materialsQuery}
        header={
          <Cover
            hue={deriveHue(focus.area)}
            label={t('focus.weekOf', { date: formatter.formatDate(focus.weekStart, 'monthDay') })}
            title={getFocusLabel(t, focus)}
          />
        }
        getItemType={(material) => material.type}
        renderItem={(material, previousMaterial) => (
          <>
            {material.type !== previousMaterial?.type && (
              <SectionHeader title={t(`feedback.materialTypes.${material.type}`)} />
            )}
            <MaterialRow material={material} />
          </>
        )}
        emptyState={
          <EmptyState
            compact
            icon="locate"
            title={t('feedback.noMaterialTitle')}
            message={t('feedback.noMaterial')}
          />
        }
      />
    </Screen>
  );
}
