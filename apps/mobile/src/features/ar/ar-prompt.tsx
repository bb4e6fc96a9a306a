import CameraOff from 'lucide-react-native/icons/camera-off';
import Download from 'lucide-react-native/icons/download';
import { Linking, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { StateView } from '../../ui/state-view';
import type { ArPromptStatus } from './use-ar-session';

/** Google requires an app that uses ARCore to say so. */
const ARCORE_DISCLOSURE =
  'AR runs on Google Play Services for AR (ARCore), which Google provides under the Google Privacy Policy.';

interface ArPromptProps {
  status: ArPromptStatus;
  onRetry: () => void;
}

/** Shown in place of the camera while there is no session. */
export function ArPrompt(props: ArPromptProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.message}>
        <PromptMessage {...props} />
      </View>
    </ScrollView>
  );
}

function PromptMessage({ status, onRetry }: ArPromptProps) {
  const retryAction = { label: 'Try again', onPress: onRetry };
  switch (status) {
    case 'starting':
      return (
        <StateView
          state="loading"
          title="Starting AR…"
          message={Platform.select({ android: ARCORE_DISCLOSURE })}
        />
      );
    case 'cameraDenied':
      // A page cannot open the browser's settings.
      return Platform.OS === 'web' ? (
        <StateView
          state="empty"
          icon={CameraOff}
          title="AR needs the camera"
          message="Allow the camera and augmented reality in your browser’s settings for this site."
          action={retryAction}
        />
      ) : (
        <>
          <StateView
            state="empty"
            icon={CameraOff}
            title="AR needs the camera"
            message="Allow camera access in Settings to see the storm in your room. Nothing is recorded."
            action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
          />
          <Button isCompact variant="plain" {...retryAction} />
        </>
      );
    case 'installDeclined':
      return (
        <StateView
          state="empty"
          icon={Download}
          title="AR needs Google Play Services for AR"
          message="It’s a free download from Google Play."
          action={{ label: 'Install', onPress: onRetry }}
        />
      );
    case 'failed':
      return (
        <StateView
          state="error"
          title="AR isn’t working"
          message="Close other apps that use the camera, then try again."
          action={retryAction}
        />
      );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  message: { alignItems: 'center' },
});
