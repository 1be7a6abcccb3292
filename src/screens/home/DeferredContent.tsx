import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Renders `children` just after the first paint, for content at the bottom of Home. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted && children;
}
