import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, View, type NativeMethods } from 'react-native';
import { PAGE_CONTENT } from './scrollerContent';

const MARGIN = 40;

export interface ScrollerHandle {
  /** Scrolls just far enough to show the target. */
  reveal(target: Pick<NativeMethods, 'measureInWindow'> | null): void;
  toTop(): void;
}

export interface ScrollerProps {
  children: ReactNode;
  className?: string;
  contentClassName?: string;
  ref?: Ref<ScrollerHandle>;
}

/** Stacked content that scrolls, and keeps the focused field above the keyboard. */
export function Scroller({
  children,
  className = 'grow',
  contentClassName = PAGE_CONTENT,
  ref,
}: ScrollerProps): ReactNode {
  const frame = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const offset = useRef(0);

  const reveal: ScrollerHandle['reveal'] = (target) =>
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      target?.measureInWindow((_left, top, _breadth, height) => {
        const toTop = top - frameTop - MARGIN;
        const toBottom = top + height + MARGIN - (frameTop + frameHeight);
        const distance = Math.min(toTop, Math.max(toBottom, 0));
        if (distance !== 0)
          scrollView.current?.scrollTo({ y: Math.max(0, offset.current + distance) });
      }),
    );
  useImperativeHandle(ref, () => ({
    reveal,
    toTop: () => scrollView.current?.scrollTo({ y: 0, animated: false }),
  }));

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, []);

  return (
    <View ref={frame} collapsable={false} className={`shrink ${className}`}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        contentContainerClassName={contentClassName}
      >
        {children}
      </ScrollView>
    </View>
  );
}
