import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/** Drawn by the topmost layer, since nothing can cover a native modal from outside. */
export const Overlays = (): ReactElement => (
  <>
    <Toast />
    <ConfirmDialog />
  </>
);
