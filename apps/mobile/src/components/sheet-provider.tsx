import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SheetStack = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetStackContext = createContext<SheetStack | null>(null);

/** Renders open sheets above `children`, which screen readers then skip. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={[sheetIds, setSheetIds]}>
      <PortalProvider>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}

/** Keeps the calling sheet on the stack while it is mounted. */
export function useSheetStackEntry(): { isTopmost: boolean } {
  const stack = use(SheetStackContext);
  if (!stack) throw new Error('Sheet requires a SheetProvider ancestor');
  const [sheetIds, setSheetIds] = stack;
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return { isTopmost: sheetIds.at(-1) === sheetId };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
