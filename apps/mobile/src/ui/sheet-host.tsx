import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** `inert` also keeps the keyboard focus out. */
const HIDDEN_PROPS = Platform.select({
  web: { 'aria-hidden': true, inert: true },
  default: { 'aria-hidden': true },
});

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(
  undefined,
);

/** Renders open sheets above its children, and hides those children from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View collapsable={false} style={styles.content} {...(openSheetCount > 0 && HIDDEN_PROPS)}>
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
