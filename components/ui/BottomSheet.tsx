import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { type SheetProps, SheetSurface } from './SheetSurface';

/** A sheet above the whole app, open for as long as it is mounted. */
export function BottomSheet(props: SheetProps): ReactElement {
  return (
    <Portal>
      <SheetSurface {...props} />
    </Portal>
  );
}
