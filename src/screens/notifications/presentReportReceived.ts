import type { Presentation, PresenterContext } from './presentation';

export function presentReportReceived({ t, navigation }: PresenterContext): Presentation {
  return {
    icon: 'flag',
    color: 'danger',
    title: t('reportQueue.notification'),
    openSubject: () => navigation.navigate('Reports'),
  };
}
