import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { useWording } from '@/contexts/WordingContext';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { LocalPhoto } from '@/services/photos/localPhotos';

function Picture({ photo }: { photo: LocalPhoto }): ReactNode {
  const uri = usePhotoUri(photo, 'thumb');
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The latest photo, in the header: the form's own photos are below the fold. */
export function PhotoPeek({
  photos,
  onPress,
}: {
  photos: LocalPhoto[];
  onPress(): void;
}): ReactNode {
  const { t } = useWording();
  const latest = photos.at(-1);
  if (!latest) return null;
  return (
    <Tappable
      role="button"
      aria-label={t('photos.attached', { count: photos.length })}
      onPress={() => onPress()}
      className="relative h-12 w-12 overflow-hidden rounded-card bg-quiet active:opacity-70"
    >
      <Picture key={latest.id} photo={latest} />
    </Tappable>
  );
}
