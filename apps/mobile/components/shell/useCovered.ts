import { useEffect, useState } from 'react';
import { create } from 'zustand';

const useLayers = create<{ mounted: number[] }>(() => ({ mounted: [] }));
let layersMade = 0;

/** Makes the caller a layer, as the root and each sheet are, and says whether a later one lies over it. */
export const useCovered = (): boolean => {
  const [layer] = useState(() => layersMade++);

  useEffect(() => {
    useLayers.setState(({ mounted }) => ({ mounted: [...mounted, layer] }));
    return () => useLayers.setState(({ mounted }) => ({ mounted: mounted.filter((other) => other !== layer) }));
  }, [layer]);

  return useLayers(({ mounted }) => mounted.some((other) => other > layer));
};
