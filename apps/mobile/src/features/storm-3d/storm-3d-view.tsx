import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHiddenTabBar } from '../../navigation/tab-bar-style';
import { ThemeNameContext } from '../../ui/theme';
import { COLORS } from '../../ui/tokens';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useViewerSession } from '../viewer/viewer-context';
import { StormDock } from './controls/storm-dock';
import { Storm3dProvider } from './storm-3d-provider';
import { StormStage, type StormStageProps } from './storm-stage';

export interface Storm3dViewProps extends StormStageProps {
  playback: ReactNode;
}

/** Replaces a viewer's map and dock. The storm is translucent, so its sky is dark in both themes. */
export function Storm3dView({ playback, ...stageProps }: Storm3dViewProps) {
  const { isVisible } = useViewerSession();
  const { has3dSidePanel } = useViewerLayout();
  useHiddenTabBar();

  return (
    <Storm3dProvider>
      <View style={[styles.screen, has3dSidePanel && styles.row]}>
        {isVisible && <StatusBar style="light" />}
        <ThemeNameContext value="dark">
          <StormStage {...stageProps} />
        </ThemeNameContext>
        <StormDock playback={playback} />
      </View>
    </Storm3dProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.page },
  row: { flexDirection: 'row' },
});
