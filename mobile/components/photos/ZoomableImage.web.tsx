import { useLayoutEffect, useRef, useState, type MouseEvent, type ReactNode } from 'react';
import { useWording } from '@/contexts/WordingContext';

const ZOOM = 2.5;

/** A tap zooms in on that spot, and the browser scrolls and pinches from there. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { t } = useWording();
  const frame = useRef<HTMLDivElement>(null);
  const [focus, setFocus] = useState<{ x: number; y: number } | null>(null);
  const side = `${focus ? ZOOM * 100 : 100}%`;

  useLayoutEffect(() => {
    if (focus) frame.current?.scrollTo(focus.x * (ZOOM - 1), focus.y * (ZOOM - 1));
  }, [focus]);

  const toggle = ({ nativeEvent }: MouseEvent): void =>
    setFocus(focus ? null : { x: nativeEvent.offsetX, y: nativeEvent.offsetY });

  return (
    <div ref={frame} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <button
        aria-label={t('photos.zoom')}
        aria-pressed={focus !== null}
        onClick={toggle}
        style={{
          display: 'block',
          width: side,
          height: side,
          cursor: focus ? 'zoom-out' : 'zoom-in',
        }}
      >
        <img
          src={uri}
          alt={label}
          style={{ width: '100%', height: '100%', objectFit: 'contain' }}
        />
      </button>
    </div>
  );
}
