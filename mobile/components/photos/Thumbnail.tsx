import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Spinner } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useWording } from '@/contexts/WordingContext';
import { usePhotoUri, type PhotoSource } from '@/hooks/usePhotoUri';

export const THUMBNAIL_BOX =
  'relative h-24 w-24 items-center justify-center overflow-hidden rounded-card bg-quiet';

export function Thumbnail({
  photo,
  index,
  onPress,
}: {
  photo: PhotoSource;
  index: number;
  onPress(): void;
}): ReactNode {
  const { t } = useWording();
  const uri = usePhotoUri(photo, 'thumb');
  const label = t('photos.numbered', { number: index + 1 });
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${THUMBNAIL_BOX} active:opacity-70`}
    >
      {/* A photo on the device is there before a spinner could be seen. */}
      {uri === undefined && !photo.path && <Spinner />}
      {uri === null && <Icon glyph={ImageOff} size={24} tone="soft" />}
      {/* In memory only: expo-image's disk cache would outlast a sign-out. */}
      {uri && (
        <Image
          source={uri}
          accessibilityLabel={label}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
}
