import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const LARGEST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const FILL = { flex: 1 };

/** Pinch or double-tap to zoom, and drag to look around. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  // Shares of the room to pan in, so the photo can't leave the screen at any zoom.
  const across = useSharedValue(0);
  const down = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    zoom.set(clamp(zoom.get() * scaleChange, 1, LARGEST_ZOOM));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const room = zoom.get() - 1;
    if (room <= 0) return;
    across.set(clamp(across.get() + changeX / (room * width), -0.5, 0.5));
    down.set(clamp(down.get() + changeY / (room * height), -0.5, 0.5));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
    });

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: across.get() * (zoom.get() - 1) * width },
      { translateY: down.get() * (zoom.get() - 1) * height },
      { scale: zoom.get() },
    ],
  }));

  return (
    // A modal is a window of its own on Android, so it needs its own gesture root.
    <GestureHandlerRootView style={FILL}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <Animated.View style={[FILL, transform]}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="memory"
            style={FILL}
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
