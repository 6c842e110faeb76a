/*
 * React Native's defaults for the web's plain tags. `:where` lets any other class win.
 * A box is not positioned, which would cost a paint layer: an `absolute` child needs `relative` on it.
 */
:where(.bare-box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
}

:where(.bare-button) {
  align-items: stretch;
  text-align: start;
  touch-action: manipulation;
}

/* A card clips what is drawn outside its rows. */
.bare-button:focus-visible {
  outline-offset: -3px;
}

/* Getting a layer only when it is pressed would lay the page out. */
:where(.bare-button.active\:opacity-70) {
  isolation: isolate;
}

:where(.bare-icon) {
  flex-shrink: 0;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

:where(.bare-text) {
  display: block;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.bare-text .bare-text) {
  display: inline;
}

:where(.bare-one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:where(.bare-two-lines) {
  display: -webkit-box;
  max-width: 100%;
  overflow: clip;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
