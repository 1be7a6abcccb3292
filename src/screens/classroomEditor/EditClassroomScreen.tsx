import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassroomBanner } from '@/components/media/ClassroomBanner';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Card, CardSkeleton, Chevron, QueryView, RowContent, ScrollContent } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useClassroom } from '@/queries/classrooms';
import { useMe } from '@/queries/me';

import { LabelSection } from './LabelSection';

export function EditClassroomScreen({ navigation }: ScreenProps<'EditClassroom'>): ReactNode {
  const { t } = useTranslation();
  const classroomQuery = useClassroom(useMe().id);
  return (
    <Screen header={<StackHeader title={t('classroomEditor.title')} />}>
      <ScrollContent>
        <QueryView query={classroomQuery} skeleton={<CardSkeleton heights={[220, 180, 180]} />}>
          {(classroom) => (
            <>
              <Card
                highlighted
                aria-label={t('classroomEditor.details')}
                onPress={() => navigation.navigate('ClassroomDetails')}
              >
                <ClassroomBanner classroom={classroom} />
                <RowContent
                  title={t('classroomEditor.details')}
                  subtitle={
                    classroom.isListed ? t('classroomEditor.listed') : t('classroomEditor.unlisted')
                  }
                  trailing={<Chevron />}
                />
              </Card>
              <LabelSection kind="tabs" labels={classroom.tabs} />
              <LabelSection kind="categories" labels={classroom.categories} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
