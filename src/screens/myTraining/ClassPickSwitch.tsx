import type { ReactNode } from 'react';

import { Icon, SwitchRow } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSetClassPick } from '@/queries/classSeries';
import { showToast } from '@/stores/toast';

interface ClassPickSwitchProps {
  seriesId: string;
  isPicked: boolean;
  title: string;
  subtitle: string;
}

/** Shows a change at once, and returns to the saved value if the request fails. */
export function ClassPickSwitch({ seriesId, isPicked, ...texts }: ClassPickSwitchProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const setPick = useSetClassPick(seriesId);
  const isOn = setPick.isPending ? setPick.variables.body.isPicked : isPicked;
  return (
    <SwitchRow
      {...texts}
      leading={
        <Icon name={isOn ? 'star' : 'star-outline'} color={isOn ? 'xp' : 'muted'} size={22} />
      }
      value={isOn}
      onChange={(value) =>
        setPick.mutate(
          { path: { id: seriesId }, body: { isPicked: value } },
          { onError: (error) => showToast(getErrorMessage(error), 'danger') },
        )
      }
    />
  );
}
