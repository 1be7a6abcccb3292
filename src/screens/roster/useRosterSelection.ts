import { useState } from 'react';

import { useStudentIds } from '@/queries/students';

/** The selected member ids. Each refresh of the roster deselects those who have left the gym. */
export function useRosterSelection(): [string[], (selectedIds: string[]) => void] {
  const { data: studentIds, dataUpdatedAt } = useStudentIds();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [validatedAt, setValidatedAt] = useState(dataUpdatedAt);
  if (studentIds && dataUpdatedAt !== validatedAt) {
    setValidatedAt(dataUpdatedAt);
    setSelectedIds(selectedIds.filter((id) => studentIds.includes(id)));
  }
  return [selectedIds, setSelectedIds];
}
