import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GymChildResponse } from '@/api/generated';
import { Belt } from '@/components/Belt';
import { BeltProgress } from '@/components/children/BeltProgress';
import { ChildAvatar, useChildSummary } from '@/components/children/ChildIdentity';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Card,
  Chevron,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  QueryList,
  Row,
  RowContent,
  SearchField,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ScreenProps } from '@/navigation/types';
import { useGymChildren } from '@/queries/children';
import { useUpdateGym } from '@/queries/gyms';
import { useMe } from '@/queries/me';
import { useParentResources } from '@/queries/parentResources';
import { showToast } from '@/stores/toast';

/** Shows a change at once, and returns to the saved value if the request fails. */
function BeltProgressSwitch(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { gym } = useMe();
  const updateGym = useUpdateGym();
  const pendingValue = updateGym.isPending ? updateGym.variables.body.showBeltProgress : null;
  const isOn = pendingValue ?? gym.showBeltProgress;
  return (
    <SwitchRow
      icon={isOn ? 'eye-outline' : 'eye-off-outline'}
      title={t('kids.showBeltProgress')}
      subtitle={t(isOn ? 'kids.progressShown' : 'kids.progressHidden')}
      value={isOn}
      onChange={(showBeltProgress) =>
        updateGym.mutate(
          { body: { showBeltProgress } },
          { onError: (error) => showToast(getErrorMessage(error), 'danger') },
        )
      }
    />
  );
}

function KidCard({ child }: { child: GymChildResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getChildSummary = useChildSummary();
  return (
    <Card onPress={() => navigation.navigate('ChildRank', { child })}>
      <RowContent
        leading={<ChildAvatar child={child} />}
        title={child.name}
        subtitle={t('kids.parent', { name: child.parent.displayName })}
        trailing={<Chevron />}
      />
      <Column gap="xs">
        <Row>
          <Belt belt={child.belt} stripes={child.stripes} />
          <Text variant="secondary">{getChildSummary(child)}</Text>
        </Row>
        <Text variant="secondary" color="muted">
          {t('children.attendanceCount', { count: child.recentAttendanceCount })}
        </Text>
      </Column>
      <BeltProgress percent={child.beltProgressPct} />
    </Card>
  );
}

export function KidsScreen({ navigation }: ScreenProps<'Kids'>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const childrenQuery = useGymChildren(search);
  const resources = useParentResources().data;
  const hasNoChildren =
    !search && !childrenQuery.isPlaceholderData && childrenQuery.data?.length === 0;

  return (
    <Screen header={<StackHeader title={t('kids.title')} />}>
      <QueryList
        query={childrenQuery}
        header={
          <Column gap="md">
            <ListCard>
              <BeltProgressSwitch />
              <ListRow
                icon="play-circle-outline"
                title={t('parentResources.title')}
                subtitle={resources && t('parentResources.count', { count: resources.length })}
                onPress={() => navigation.navigate('ParentResources')}
              />
            </ListCard>
            {!hasNoChildren && <SearchField label={t('kids.search')} onSearch={setSearch} />}
          </Column>
        }
        emptyState={
          search ? (
            <EmptyState
              compact
              icon="search"
              title={t('common.noResults', { search })}
              message={t('kids.noResultsMessage')}
            />
          ) : (
            <EmptyState
              icon="happy"
              title={t('kids.emptyTitle')}
              message={t('kids.emptyMessage')}
            />
          )
        }
        renderItem={(child) => <KidCard child={child} />}
      />
      <KeyboardSpacer />
    </Screen>
  );
}
