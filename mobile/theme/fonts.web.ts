// The Latin subsets are 24 KB each, against 342 KB. Other scripts use the system's font.
const FILES: Record<string, string> = {
  Inter_400Regular: require('@fontsource/inter/files/inter-latin-400-normal.woff2'),
  Inter_500Medium: require('@fontsource/inter/files/inter-latin-500-normal.woff2'),
  Inter_600SemiBold: require('@fontsource/inter/files/inter-latin-600-normal.woff2'),
  Inter_700Bold: require('@fontsource/inter/files/inter-latin-700-normal.woff2'),
};

export function loadFonts(): Promise<unknown> {
  const faces = Object.entries(FILES).map(([name, url]) => new FontFace(name, `url("${url}")`));
  faces.forEach((face) => document.fonts.add(face));
  return Promise.all(faces.map((face) => face.load()));
}
