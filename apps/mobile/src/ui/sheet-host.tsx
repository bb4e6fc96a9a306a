import {
  createContext,
  use,
  useId,
  useLayoutEffect,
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

interface SheetPortalProps {
  /** False during the closing animation. */
  isOpen: boolean;
  children: ReactNode;
}

type SheetsById = Record<string, SheetPortalProps>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<SheetsById>> | undefined>(undefined);

/** Renders sheets above its children. Screen readers reach only the topmost open layer. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetsById, setSheets] = useState<SheetsById>({});
  const topSheet = Object.values(sheetsById).findLast((sheet) => sheet.isOpen);
  return (
    <SetSheetsContext value={setSheets}>
      <View collapsable={false} style={styles.content} {...(topSheet && HIDDEN_PROPS)}>
        {children}
      </View>
      {Object.entries(sheetsById).map(([id, sheet]) => (
        <View
          key={id}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !sheet.isOpen && styles.closing]}
          {...(sheet !== topSheet && HIDDEN_PROPS)}
        >
          {sheet.children}
        </View>
      ))}
    </SetSheetsContext>
  );
}

/** Renders its children in the `SheetHost`. */
export function SheetPortal({ isOpen, children }: SheetPortalProps) {
  const id = useId();
  const setSheets = use(SetSheetsContext);
  if (!setSheets) throw new Error('SheetPortal requires a SheetHost ancestor');

  // A layout effect delivers the children within the same event. The bottom-sheet library's own
  // portal delivers them later, which makes a controlled text input drop characters.
  useLayoutEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: { isOpen, children } }));
  }, [children, id, isOpen, setSheets]);
  useLayoutEffect(() => {
    return () => setSheets(({ [id]: removedSheet, ...otherSheets }) => otherSheets);
  }, [id, setSheets]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 }, closing: { pointerEvents: 'none' } });
