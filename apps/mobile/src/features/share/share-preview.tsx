import { SHARE_PARTS } from '@tornado/model/share-api';
import { EXPORT_SIZE } from '@tornado/render/export-card';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../services/services';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

/** Leaves room for the sheet's controls on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.4;
const MIN_HEIGHT = 220;

interface SharePreviewProps {
  /** A PNG file or a URI. */
  image: Uint8Array | string | undefined;
  video: Uint8Array | undefined;
}

export function SharePreview({ image, video }: SharePreviewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const fileUri = useTemporaryUri('image', typeof image === 'string' ? undefined : image);
  const imageUri = typeof image === 'string' ? image : fileUri;
  const videoUri = useTemporaryUri('video', video);

  return (
    <View style={[styles.frame, { height }]}>
      {!imageUri && <ActivityIndicator aria-label="Drawing the preview" color={colors.accent} />}
      {imageUri ? (
        <Image
          accessible
          aria-label="Preview"
          source={{ uri: imageUri }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {videoUri ? <VideoPreview key={videoUri} uri={videoUri} /> : null}
    </View>
  );
}

function VideoPreview({ uri }: { uri: string }) {
  const styles = useStyles();
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  // The web player ignores `play` until its view has mounted.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      testID="video-preview"
      player={player}
      playsInline
      nativeControls={false}
      // A surface view would ignore the rounded corners and the sheet's animation on Android.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

/** Keeps `bytes` in a temporary file while the component shows them. */
function useTemporaryUri(partName: 'image' | 'video', bytes: Uint8Array | undefined) {
  const { createTemporaryFile, diagnostics } = useServices();
  const [file, setFile] = useState<{ bytes: Uint8Array; uri: string }>();

  useEffect(() => {
    if (!bytes) return;
    const recordError = (error: unknown) => void diagnostics.recordError(error);
    const creation = createTemporaryFile({ ...SHARE_PARTS[partName], bytes });
    creation.then(({ uri }) => setFile({ bytes, uri }), recordError);
    return () => void creation.then((created) => created.deleteFile()).catch(recordError);
  }, [createTemporaryFile, diagnostics, partName, bytes]);

  return file?.bytes === bytes ? file?.uri : undefined;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: EXPORT_SIZE.width / EXPORT_SIZE.height,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  video: { width: '100%', height: '100%' },
}));
