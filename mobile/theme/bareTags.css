/* React Native's defaults for the web's Box and BareText. `:where` lets any other class win. */
:where(.bare-box) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
}

:where(.bare-text) {
  position: relative;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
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
