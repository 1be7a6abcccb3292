import type { Presentation, PresenterContext } from './presentation';

export function presentAccessRequested({ t, navigation, actor }: PresenterContext): Presentation {
  return {
    icon: 'key',
    color: 'warning',
    title: t('classroom.accessRequestedNotification', { name: actor?.displayName }),
    openSubject: () => navigation.navigate('Subscribers'),
  };
}

export function presentAccessGranted({ t, navigation, actor }: PresenterContext): Presentation {
  return {
    icon: 'lock-open',
    color: 'success',
    title: t('classroom.accessGrantedNotification', { name: actor?.displayName }),
    openSubject: () => actor && navigation.navigate('CoachClassroom', { coachId: actor.id }),
  };
}
