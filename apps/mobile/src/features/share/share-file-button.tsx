import { useMutation } from '@tanstack/react-query';
import { SHARE_PARTS, type ShareFiles } from '@tornado/model/share-api';

import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

type GetMedia = () => Promise<Omit<ShareFiles, 'bundle'>>;

interface ShareFileButtonProps {
  label: string;
  /** The button is disabled while this is undefined. */
  getMedia: GetMedia | undefined;
  /** Defaults to the name that the file has in a share. */
  fileName?: string;
  isMainAction?: boolean;
}

/** Hands the video, or else the image, to the system share sheet. */
export function ShareFileButton({ label, getMedia, fileName, isMainAction }: ShareFileButtonProps) {
  const { systemShare } = useServices();
  const { mutate, isError } = useMutation({
    async mutationFn(loadMedia: GetMedia) {
      const { image, video } = await loadMedia();
      const part = SHARE_PARTS[video ? 'video' : 'image'];
      await systemShare.shareFile({
        ...part,
        fileName: fileName ?? part.fileName,
        bytes: video ?? image,
      });
    },
  });
  return (
    <>
      {isError && <Banner tone="error" message="The file couldn’t be sent. Try again." />}
      <Button
        isCompact={!isMainAction}
        variant={isMainAction ? 'primary' : 'secondary'}
        label={label}
        disabled={!getMedia}
        onPress={() => getMedia && mutate(getMedia)}
      />
    </>
  );
}
