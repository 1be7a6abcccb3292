import type { Presentation, PresenterContext } from './presentation';

export function presentPartnerLinked({ t, navigation, actor }: PresenterContext): Presentation {
  return {
    icon: 'link',
    color: 'success',
    title: t('partners.linkedNotification', { name: actor?.displayName }),
    openSubject: () => navigation.navigate('Partners'),
  };
}
