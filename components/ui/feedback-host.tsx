import { type ReactNode, useEffect, useId } from 'react';

import { create } from 'zustand';

import { Dialog } from './dialog';
import { Toast } from './toast';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Renders the dialog and the toast. The app's root and each open sheet mount one, and only the
 * newest is active, because a native modal hides everything outside it.
 */
export function FeedbackHost(): ReactNode {
  const hostId = useId();
  const isActive = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => {
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    };
  }, [hostId]);

  if (!isActive) return null;
  return (
    <>
      <Toast />
      <Dialog />
    </>
  );
}
