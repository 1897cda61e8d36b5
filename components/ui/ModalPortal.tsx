import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** The IDs of the mounted portals, the topmost last, and their setter. */
const ModalStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>?]>([[]]);

type Props = { children: ReactNode };

/** Android ignores `accessibilityViewIsModal`. On iOS it hides siblings, which portal content lacks. */
function AccessibilityLayer({ isHidden, children }: Props & { isHidden: boolean }): ReactElement {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Confines screen readers to the topmost ModalPortal that `children` have mounted. */
export function ModalHost({ children }: Props): ReactElement {
  const [modalIds, setModalIds] = useState<string[]>([]);
  return (
    <ModalStackContext value={[modalIds, setModalIds]}>
      <Portal.Host>
        <AccessibilityLayer isHidden={modalIds.length > 0}>{children}</AccessibilityLayer>
      </Portal.Host>
    </ModalStackContext>
  );
}

/** Renders a sheet or a dialog above every screen. */
export function ModalPortal({ children }: Props): ReactElement {
  const id = useId();
  const [modalIds, setModalIds] = useContext(ModalStackContext);

  useEffect(() => {
    setModalIds?.((ids) => [...ids, id]);
    return () => setModalIds?.((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setModalIds]);

  const isCovered = modalIds.slice(0, -1).includes(id);
  return (
    <Portal>
      <AccessibilityLayer isHidden={isCovered}>{children}</AccessibilityLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
