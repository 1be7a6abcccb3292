import type { ActiveView, Role } from '@/api/generated';
import { useMe, useUpdateMe } from '@/queries/me';
import { defineAccountValue } from '@/stores/accountValues';

const VIEWS_BY_ROLE: Record<Role, ActiveView[]> = {
  student: ['student'],
  coach: ['student', 'gym'],
  parent: ['student', 'family'],
};

interface ActiveViewState {
  activeView: ActiveView;
  availableViews: ActiveView[];
  switchView: (view: ActiveView) => void;
}

/** The device's choice applies at once, offline too. The server's copy serves a new device. */
export function useActiveView(): ActiveViewState {
  const me = useMe();
  const updateMe = useUpdateMe();
  const availableViews = VIEWS_BY_ROLE[me.role];
  // Stored per gym, because the user can have another role in their next gym.
  const storedView = defineAccountValue<ActiveView>(`activeView:${me.gym.id}`);
  const chosenView = storedView.useValue(me.id) ?? me.activeView;

  return {
    activeView: availableViews.includes(chosenView) ? chosenView : 'student',
    availableViews,
    switchView: (view) => {
      storedView.setValue(me.id, view);
      updateMe.mutate({ body: { activeView: view } });
    },
  };
}
