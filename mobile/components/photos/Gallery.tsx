import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Box } from '@/components/ui/Box';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { isStuck, type QueuedPhoto } from '@/services/outbox/items';
import type { ShownPhoto } from '@/services/outbox/replay';
import { Thumbnail } from './Thumbnail';
import { Viewer } from './Viewer';

function UploadState({ photo }: { photo: QueuedPhoto }): ReactNode {
  const { t } = useWording();
  const share = useMemberState(({ outbox: { upload } }) =>
    upload?.photoId === photo.id ? upload.share : null,
  );
  if (share === null) {
    return (
      <Text
        size="caption"
        weight="medium"
        tone={isStuck(photo) ? 'red' : 'amber'}
        className="text-center"
      >
        {t(isStuck(photo) ? 'unsent.stuck' : 'unsent.waiting')}
      </Text>
    );
  }
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('unsent.uploading')}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="my-1 h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}

/** Thumbnails that open full screen, each with how far its upload has come. */
export function Gallery({ photos }: { photos: Pick<ShownPhoto, 'id' | 'queued'>[] }): ReactNode {
  const { t } = useWording();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const close = (): void => setOpenIndex(null);
  if (photos.length === 0) return null;

  return (
    <Box className="flex-row flex-wrap gap-2">
      {photos.map(({ id, queued }, index) => (
        <Box key={id} className="w-24 gap-1">
          <Thumbnail photo={queued ?? { id }} index={index} onPress={() => setOpenIndex(index)} />
          {queued && <UploadState photo={queued} />}
        </Box>
      ))}
      {openIndex !== null && (
        <Overlay label={t('photos.title')} onClose={close} className="">
          <Viewer
            photos={photos.map(({ id, queued }) => queued ?? { id })}
            firstIndex={openIndex}
            onClose={close}
          />
        </Overlay>
      )}
    </Box>
  );
}
