const KB = 1024;
const MB = 1024 * KB;

/** Text lengths are in code points. */
export const LIMITS = {
  title: { min: 3, max: 80 },
  description: { min: 0, max: 1000 },
  remark: { min: 1, max: 2000 },
  completionNote: { min: 3, max: 2000 },
  name: { min: 1, max: 120 },
  estimatedMinutes: { min: 1, max: 1440 },
  locationLevels: 4,
  locationsPerSite: 50_000,
  photosPerSet: 3,
  photoSide: 1600,
  photoBytes: 5 * MB,
  photoPixels: 50_000_000,
  jsonBytes: 64 * KB,
  importBytes: 8 * MB,
  pageSize: { default: 50, max: 200 },
  codeDigits: 6,
  reopenHours: 168,
  inviteDays: 14,
  deletionDays: 7,
} as const;
