import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { usePhotoUri, type PhotoSource } from '@/hooks/usePhotoUri';
import { Darkroom } from './Darkroom';
import { ZoomableImage } from './ZoomableImage';

function FullPhoto({ photo, label }: { photo: PhotoSource; label: string }): ReactNode {
  const { t } = useWording();
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumb');
  const uri = full ?? thumbnail;
  if (uri) return <ZoomableImage uri={uri} label={label} />;
  if (full === undefined) return <Spinner />;
  return (
    <Text tone="white" className="m-auto p-5 text-center">
      {t('photos.unavailable')}
    </Text>
  );
}

interface ViewerProps {
  photos: PhotoSource[];
  firstIndex: number;
  onClose(): void;
  renderControls?(photo: PhotoSource): ReactNode;
}

export function Viewer({ photos, firstIndex, onClose, renderControls }: ViewerProps): ReactNode {
  const { t } = useWording();
  const [steps, setSteps] = useState(firstIndex);
  const index = steps % photos.length;
  const photo = photos[index];
  const label = t('photos.numbered', { number: index + 1 });
  return (
    <Darkroom
      title={label}
      onClose={onClose}
      controls={photo && renderControls?.(photo)}
      corner={
        photos.length > 1 && (
          <Box className="flex-row gap-2">
            <IconButton
              label={t('photos.previous')}
              icon={ChevronLeft}
              look="overPhoto"
              onPress={() => setSteps(index + photos.length - 1)}
            />
            <IconButton
              label={t('photos.next')}
              icon={ChevronRight}
              look="overPhoto"
              onPress={() => setSteps(index + 1)}
            />
          </Box>
        )
      }
    >
      {photo && <FullPhoto key={photo.id} photo={photo} label={label} />}
    </Darkroom>
  );
}
