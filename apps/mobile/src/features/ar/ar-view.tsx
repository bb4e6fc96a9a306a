import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { useHiddenTabBar } from '../../navigation/tab-bar-style';
import { ThemeNameContext } from '../../ui/theme';
import { COLORS } from '../../ui/tokens';
import { useDismissKey } from '../../ui/use-dismiss-key';
import { Storm3dProvider } from '../storm-3d/storm-3d-provider';
import { ArOverlay } from './ar-overlay';
import { ArPrompt } from './ar-prompt';
import { ArStage, type ArSlots } from './ar-stage';
import type { ArMode } from './use-ar-mode';

export type ArViewProps = ArMode & ArSlots;

/** Replaces a viewer's map and dock. Like a camera app, it is dark in both themes. */
export function ArView({ state, onRetry, onError, onClose, ...slots }: ArViewProps) {
  useHiddenTabBar();
  useDismissKey(true, onClose);

  // The provider starts the grid download while the permission prompt is still open.
  return (
    <Storm3dProvider>
      <ThemeNameContext value="dark">
        <View style={styles.screen}>
          <StatusBar style="light" />
          {state.status === 'running' ? (
            <ArStage {...slots} session={state.session} onError={onError} onEnd={onClose} />
          ) : (
            <ArOverlay onClose={onClose}>
              <ArPrompt status={state.status} onRetry={onRetry} />
            </ArOverlay>
          )}
        </View>
      </ThemeNameContext>
    </Storm3dProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.dark.page } });
