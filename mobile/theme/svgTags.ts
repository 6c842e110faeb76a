// On the web Metro gives the icons these in place of react-native-svg, whose wrappers cost more
// to draw than the rest of a list row.
export const Svg = 'svg';
export const Path = 'path';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
