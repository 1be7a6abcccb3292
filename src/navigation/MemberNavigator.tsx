import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/queries/me';

import { accountRoutes } from './routes/account';
import { challengeRoutes } from './routes/challenges';
import { chatRoutes } from './routes/chat';
import { classroomRoutes } from './routes/classroom';
import { coachingRoutes } from './routes/coaching';
import { discussionRoutes } from './routes/discussion';
import { familyRoutes } from './routes/family';
import { gymRoutes } from './routes/gym';
import { legalRoutes } from './routes/legal';
import { libraryRoutes } from './routes/library';
import { pathRoutes } from './routes/paths';
import { safetyRoutes } from './routes/safety';
import { scheduleRoutes } from './routes/schedule';
import { trainingRoutes } from './routes/training';
import { Stack } from './Stack';
import { StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

/** Every screen of a user who belongs to a gym. */
export function MemberNavigator(): ReactNode {
  const { i18n } = useTranslation();
  const { locale } = useMe();

  useLayoutEffect(() => {
    if (i18n.language !== locale) {
      void i18n.changeLanguage(locale);
    }
  }, [i18n, locale]);

  return (
    <StackContainer>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {accountRoutes}
      {chatRoutes}
      {classroomRoutes}
      {challengeRoutes}
      {discussionRoutes}
      {pathRoutes}
      {familyRoutes}
      {gymRoutes}
      {legalRoutes}
      {libraryRoutes}
      {scheduleRoutes}
      {coachingRoutes}
      {trainingRoutes}
      {safetyRoutes}
    </StackContainer>
  );
}
