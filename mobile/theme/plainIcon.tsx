// On the web Metro gives each of Lucide's icons this in place of `createLucideIcon`, whose
// wrappers cost more to draw than the rest of a list row.
import { createElement, type FunctionComponent } from 'react';
import './bareTags.css';

interface Drawing {
  node: [tag: string, attributes: Record<string, string>][];
}

export default function createPlainIcon({
  node,
}: Drawing): FunctionComponent<{ size: number; color: string }> {
  const shapes = node.map(([tag, attributes]) => createElement(tag, attributes));
  return function PlainIcon({ size, color }) {
    return (
      <svg
        aria-hidden
        className="bare-icon"
        viewBox="0 0 24 24"
        width={size}
        height={size}
        color={color}
      >
        {shapes}
      </svg>
    );
  };
}
