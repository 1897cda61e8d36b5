import type { ReactElement } from 'react';

import { ModalPortal } from './ModalPortal';
import { type SheetProps, SheetSurface } from './SheetSurface';

/** A sheet above the whole app, open for as long as it is mounted. */
export function BottomSheet(props: SheetProps): ReactElement {
  return (
    <ModalPortal>
      <SheetSurface {...props} />
    </ModalPortal>
  );
}
