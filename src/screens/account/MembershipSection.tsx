import type { ReactNode } from 'react';

import { AccountDataSection } from '@/components/accountData/AccountDataSection';
import { useMe } from '@/queries/me';

import { LeaveGymRow } from './LeaveGymRow';

export function MembershipSection(): ReactNode {
  const canLeaveGym = useMe().role !== 'coach';
  return <AccountDataSection>{canLeaveGym && <LeaveGymRow />}</AccountDataSection>;
}
