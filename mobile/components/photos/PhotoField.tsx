import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { FailureNotice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { Tappable } from '@/components/ui/Tappable';
import { useWording } from '@/contexts/WordingContext';
import type { PhotoIntake } from '@/hooks/usePhotoIntake';
import { THUMBNAIL_BOX, Thumbnail } from './Thumbnail';
import { Viewer } from './Viewer';
import { Viewfinder } from './Viewfinder';

type Layer = { kind: 'camera'; replacedId?: string } | { kind: 'preview'; index: number };

interface PhotoFieldProps {
  intake: PhotoIntake;
  startsWithCamera?: boolean;
  onCameraClosed?(): void;
}

/** A form's photos: take, choose, preview, retake and remove. */
export function PhotoField({
  intake,
  startsWithCamera,
  onCameraClosed,
}: PhotoFieldProps): ReactNode {
  const { t } = useWording();
  const { photos, preparingCount, room } = intake;
  const [layer, setLayer] = useState<Layer | null>(
    startsWithCamera && room > 0 ? { kind: 'camera' } : null,
  );

  function close(): void {
    if (layer?.kind === 'camera') onCameraClosed?.();
    setLayer(null);
  }

  return (
    <Box className="gap-3">
      {photos.length + preparingCount > 0 && (
        <Box className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <Box key={photo.id} className="relative">
              <Thumbnail
                photo={photo}
                index={index}
                onPress={() => setLayer({ kind: 'preview', index })}
              />
              <Tappable
                role="button"
                aria-label={t('photos.remove')}
                onPress={() => intake.remove(photo.id)}
                className="absolute -right-2 -top-2 h-12 w-12 items-center justify-center active:opacity-70"
              >
                <Box className="rounded-full bg-black p-1">
                  <Icon glyph={X} size={16} tone="white" />
                </Box>
              </Tappable>
            </Box>
          ))}
          {preparingCount > 0 && (
            <Box className={THUMBNAIL_BOX}>
              <Spinner />
            </Box>
          )}
        </Box>
      )}
      <FailureNotice failure={intake.failure} />
      {room > 0 && (
        <Box className="flex-row flex-wrap gap-2">
          <Button
            label={t('photos.take')}
            icon={Camera}
            className="grow"
            onPress={() => setLayer({ kind: 'camera' })}
          />
          <Button
            label={t('photos.library')}
            icon={Images}
            className="grow"
            onPress={() => void intake.addFromLibrary()}
          />
        </Box>
      )}

      {/* One modal for both, as iOS can't close one and open another at the same moment. */}
      {layer && (
        <Overlay
          label={t(layer.kind === 'camera' ? 'photos.camera' : 'photos.title')}
          onClose={close}
          className=""
        >
          {layer.kind === 'camera' ? (
            <Viewfinder
              onClose={close}
              onLibrary={() => void intake.addFromLibrary(layer.replacedId).then(close)}
              onPicture={(picture) => {
                intake.add([picture], layer.replacedId);
                close();
              }}
            />
          ) : (
            <Viewer
              photos={photos}
              firstIndex={layer.index}
              onClose={close}
              renderControls={({ id }) => (
                <>
                  <Button
                    label={t('photos.retake')}
                    icon={RefreshCw}
                    onPress={() => setLayer({ kind: 'camera', replacedId: id })}
                  />
                  <Button
                    label={t('photos.remove')}
                    icon={Trash}
                    look="warning"
                    onPress={() => {
                      intake.remove(id);
                      close();
                    }}
                  />
                </>
              )}
            />
          )}
        </Overlay>
      )}
    </Box>
  );
}
