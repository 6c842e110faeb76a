import type { ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { KeyboardRoom } from './KeyboardRoom';

interface OverlayProps {
  label: string;
  onClose(): void;
  className: string;
  children: ReactNode;
}

/** A modal layer over a dimmed page. It is open for as long as it is rendered. */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <AppearanceProvider>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardRoom>
          <View pointerEvents="box-none" className={`flex-1 ${className}`}>
            {children}
          </View>
        </KeyboardRoom>
      </AppearanceProvider>
    </Modal>
  );
}
