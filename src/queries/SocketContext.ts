import type { SocketConnection } from '@/api/SocketConnection';
import { createRequiredContext } from '@/lib/requiredContext';

export const [SocketContext, useSocket] = createRequiredContext<SocketConnection>('SocketContext');
