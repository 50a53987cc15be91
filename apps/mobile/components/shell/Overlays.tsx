import { useEffect, useState, type ReactElement } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

const useLayers = create<{ mounted: number[] }>(() => ({ mounted: [] }));
let layersMade = 0;

/** The root and every sheet mount this. Only the topmost draws, since nothing can cover a native modal from outside. */
export const Overlays = (): ReactElement | null => {
  const [layer] = useState(() => layersMade++);
  const onTop = useLayers(({ mounted }) => Math.max(...mounted) === layer);

  useEffect(() => {
    useLayers.setState(({ mounted }) => ({ mounted: [...mounted, layer] }));
    return () => useLayers.setState(({ mounted }) => ({ mounted: mounted.filter((other) => other !== layer) }));
  }, [layer]);

  return onTop ? (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  ) : null;
};
