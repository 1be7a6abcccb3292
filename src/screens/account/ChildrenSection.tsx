import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildResponse } from '@/api/generated';
import { ChildAvatar, useChildSummary } from '@/components/children/ChildIdentity';
import { RemoveChildSheet } from '@/components/children/RemoveChildSheet';
import {
  ActionSheet,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  SectionHeader,
} from '@/components/ui';
import { useChildren } from '@/queries/children';
import { useMe } from '@/queries/me';

function ChildList({ canAddChild }: { canAddChild: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getChildSummary = useChildSummary();
  const childrenQuery = useChildren();
  const [menuChild, setMenuChild] = useState<ChildResponse | null>(null);
  const [childToRemove, setChildToRemove] = useState<ChildResponse | null>(null);

  return (
    <>
      <QueryView compact query={childrenQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(children) => (
          <ListCard>
            {children.map((child) => (
              <ListRow
                key={child.id}
                leading={<ChildAvatar child={child} />}
                title={child.name}
                subtitle={getChildSummary(child)}
                onPress={() => setMenuChild(child)}
              />
            ))}
            {canAddChild && (
              <ListRow
                icon="add-circle-outline"
                color="accent"
                title={t('children.add')}
                trailing={null}
                onPress={() => navigation.navigate('ChildEditor')}
              />
            )}
          </ListCard>
        )}
      </QueryView>
      {menuChild && (
        <ActionSheet
          title={menuChild.name}
          subtitle={getChildSummary(menuChild)}
          actions={[
            {
              icon: 'ribbon-outline',
              label: t('children.view'),
              onPress: () => navigation.navigate('ChildDetail', { childId: menuChild.id }),
            },
            {
              icon: 'create-outline',
              label: t('children.edit'),
              onPress: () => navigation.navigate('ChildEditor', { child: menuChild }),
            },
            {
              icon: 'trash-outline',
              label: t('children.remove'),
              isDestructive: true,
              onPress: () => setChildToRemove(menuChild),
            },
          ]}
          onClose={() => setMenuChild(null)}
        />
      )}
      {childToRemove && (
        <RemoveChildSheet
          child={childToRemove}
          onRemoved={() => setChildToRemove(null)}
          onClose={() => setChildToRemove(null)}
        />
      )}
    </>
  );
}

/** Renders for a parent, and for a former parent who still has children. */
export function ChildrenSection(): ReactNode {
  const { t } = useTranslation();
  const isParent = useMe().role === 'parent';
  const hasChildren = !!useChildren().data?.length;
  return (
    (isParent || hasChildren) && (
      <>
        <SectionHeader variant="label" title={t('children.title')} />
        <ChildList canAddChild={isParent} />
      </>
    )
  );
}
