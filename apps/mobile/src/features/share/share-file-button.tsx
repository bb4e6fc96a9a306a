import { useMutation } from '@tanstack/react-query';
import { SHARE_PARTS, type ShareFiles } from '@tornado/model/share-api';

import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

interface ShareFileButtonProps {
  label: string;
  getMedia: () => Promise<Omit<ShareFiles, 'bundle'>>;
}

/** Hands the video, or else the image, to the system share sheet. */
export function ShareFileButton({ label, getMedia }: ShareFileButtonProps) {
  const { systemShare } = useServices();
  const { mutate, isError } = useMutation({
    async mutationFn() {
      const { image, video } = await getMedia();
      await systemShare.shareFile({
        ...SHARE_PARTS[video ? 'video' : 'image'],
        bytes: video ?? image,
      });
    },
  });
  return (
    <>
      {isError && <Banner tone="error" message="The file couldn’t be sent. Try again." />}
      <Button isCompact variant="secondary" label={label} onPress={() => mutate()} />
    </>
  );
}
