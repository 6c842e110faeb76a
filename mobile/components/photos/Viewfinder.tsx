import { Camera, CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import type { Picture } from '@/services/photos/picture';
import { Darkroom } from './Darkroom';
import { askForFullResolution } from './resolution';
import { takePicture } from './takePicture';

interface ViewfinderProps {
  onPicture(picture: Picture): void;
  onLibrary(): void;
  onClose(): void;
}

export function Viewfinder({ onPicture, onLibrary, onClose }: ViewfinderProps): ReactNode {
  const { t } = useWording();
  const camera = useRef<CameraView>(null);
  const [stage, setStage] = useState<'asking' | 'starting' | 'ready' | 'unusable'>('asking');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const shot = useTask();
  // On the web a failed start is followed by "ready" all the same.
  const onReady = useCallback(() => setStage((now) => (now === 'unusable' ? now : 'ready')), []);
  const onUnusable = useCallback(() => setStage('unusable'), []);

  useEffect(askForFullResolution, []);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setStage(granted ? 'starting' : 'unusable'),
      onUnusable,
    );
  }, [onUnusable]);

  if (stage === 'unusable') {
    return (
      <Darkroom title={t('photos.camera')} onClose={onClose}>
        <Box className="mx-5 my-auto rounded-sheet bg-card">
          <EmptyState
            icon={CameraOff}
            title={t('photos.cameraDenied')}
            hint={t('photos.cameraDeniedHint')}
            action={{ label: t('photos.library'), onPress: onLibrary }}
          />
        </Box>
      </Darkroom>
    );
  }

  const shoot = (): void => void shot.run(async () => onPicture(await takePicture(camera)));

  return (
    <Darkroom
      title={t('photos.camera')}
      onClose={onClose}
      controls={
        <>
          <IconButton
            label={t('photos.library')}
            icon={Images}
            look="overPhoto"
            onPress={onLibrary}
          />
          <Tappable
            role="button"
            aria-label={t('photos.shutter')}
            disabled={stage !== 'ready'}
            onPress={shoot}
            className={`h-20 w-20 rounded-full border-4 border-white p-1 active:opacity-70 ${stage === 'ready' && !shot.isBusy ? '' : 'opacity-50'}`}
          >
            <Box className="flex-1 rounded-full bg-white" />
          </Tappable>
          <IconButton
            label={t('photos.torch')}
            icon={isTorchOn ? Flashlight : FlashlightOff}
            look={isTorchOn ? 'filled' : 'overPhoto'}
            isOn={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </>
      }
    >
      {stage !== 'asking' && (
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={onReady}
          onMountError={onUnusable}
          style={{ flex: 1 }}
        />
      )}
      {shot.failure && (
        <Text
          role="alert"
          tone="white"
          className="absolute inset-x-0 bottom-0 bg-scrim p-3 text-center"
        >
          {t('photos.shotFailed')}
        </Text>
      )}
    </Darkroom>
  );
}
