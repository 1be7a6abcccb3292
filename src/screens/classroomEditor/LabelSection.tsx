import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelKind, LabelResponse } from '@/api/generated';
import { ReorderableRow } from '@/components/ReorderableRow';
import { ActionSheet, ErrorNotice, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { moveItem } from '@/lib/arrays';
import { createId } from '@/lib/ids';
import { useReorderClassroomLabels } from '@/queries/classrooms';

import { DeleteLabelSheet, LabelNameSheet } from './LabelSheets';

interface OpenSheet {
  type: 'menu' | 'name' | 'delete';
  label: LabelResponse;
}

interface LabelSectionProps {
  kind: LabelKind;
  labels: LabelResponse[];
}

/** The editable list of a classroom's tabs or discussion categories. */
export function LabelSection({ kind, labels }: LabelSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reorderLabels = useReorderClassroomLabels();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isTabs = kind === 'tabs';

  function closeSheet(): void {
    setSheet(null);
  }

  function moveLabel(label: LabelResponse, targetIndex: number): void {
    const ids = moveItem(labels, label, targetIndex).map(({ id }) => id);
    reorderLabels.mutate({ path: { kind }, body: { ids } });
  }

  return (
    <>
      <SectionHeader title={t(`classroomEditor.${kind}.title`)} />
      <ErrorNotice error={reorderLabels.error} />
      <ListCard>
        {labels.map((label, index) => (
          <ReorderableRow
            key={label.id}
            icon={isTabs ? 'albums-outline' : 'chatbubbles-outline'}
            title={label.name}
            index={index}
            rowCount={labels.length}
            isMoving={reorderLabels.isPending}
            onMove={(targetIndex) => moveLabel(label, targetIndex)}
            onPress={() => setSheet({ type: 'menu', label })}
          />
        ))}
        <ListRow
          icon="add-circle-outline"
          color="accent"
          title={t(`classroomEditor.${kind}.add`)}
          trailing={null}
          onPress={() => setSheet({ type: 'name', label: { id: createId(), name: '' } })}
        />
      </ListCard>
      {sheet?.type === 'menu' && (
        <ActionSheet
          title={sheet.label.name}
          onClose={closeSheet}
          actions={[
            isTabs && {
              icon: 'film-outline',
              label: t('classroomEditor.arrangeVideos'),
              onPress: () => navigation.navigate('EditClassroomTab', { tabId: sheet.label.id }),
            },
            {
              icon: 'create-outline',
              label: t('classroomEditor.rename'),
              onPress: () => setSheet({ ...sheet, type: 'name' }),
            },
            (!isTabs || labels.length > 1) && {
              icon: 'trash-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => setSheet({ ...sheet, type: 'delete' }),
            },
          ]}
        />
      )}
      {sheet?.type === 'name' && (
        <LabelNameSheet kind={kind} label={sheet.label} onClose={closeSheet} />
      )}
      {sheet?.type === 'delete' && (
        <DeleteLabelSheet kind={kind} label={sheet.label} onClose={closeSheet} />
      )}
    </>
  );
}
