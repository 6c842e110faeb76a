// The browser makes room by itself.
export { Fragment as KeyboardRoom } from 'react';
