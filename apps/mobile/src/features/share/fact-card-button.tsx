import { ImageFormat } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { EXPORT_SIZE } from '@tornado/render/export-card';
import { drawFactCard, type FactCard } from '@tornado/render/fact-card';
import Share from 'lucide-react-native/icons/share';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-status';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/tokens';
import { useRenderContext } from '../map/use-render-context';
import { MAX_PIXEL_RATIO, renderBitmap, withImage } from './export/export-surface';
import { waitUntilDrawable } from './export/wait-until';
import { ShareFileButton } from './share-file-button';
import { SharePreview } from './share-preview';

interface FactCardProps {
  /** Ends in `.png`. */
  fileName: string;
  createCard: () => FactCard;
}

/** Previews a card and hands it to the system share sheet. Nothing is uploaded. */
export function FactCardButton({ sheetTitle, ...props }: FactCardProps & { sheetTitle: string }) {
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        label="Share"
        variant="floating"
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={sheetTitle} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <FactCardPreview {...props} />
      </Sheet>
    </>
  );
}

function FactCardPreview({ fileName, createCard }: FactCardProps) {
  const { dataLabel } = useServices();
  const context = useRenderContext();
  const {
    data: image,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['fact-card', useId()],
    async queryFn({ signal }) {
      await waitUntilDrawable(signal);
      const bitmap = renderBitmap(EXPORT_SIZE, MAX_PIXEL_RATIO, (canvas) =>
        drawFactCard(context, canvas, createCard(), dataLabel),
      );
      return withImage(bitmap, (skiaImage) => skiaImage.encodeToBytes(ImageFormat.PNG));
    },
    enabled: context.typeface !== null,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (isError) {
    return (
      <Banner
        tone="error"
        message="The image couldn’t be drawn."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <View style={styles.content}>
      <SharePreview image={image} video={undefined} />
      <ShareFileButton
        isMainAction
        label="Share image"
        fileName={fileName}
        getMedia={image && (() => Promise.resolve({ image }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
