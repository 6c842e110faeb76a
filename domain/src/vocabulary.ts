export const ROLES = ['reporter', 'janitor', 'admin'] as const;
export const LANGUAGES = ['en', 'es', 'sv'] as const;
export const PRIORITIES = ['low', 'normal', 'urgent'] as const;
export const UNFINISHED_STATUSES = [
  'open',
  'accepted',
  'planned',
  'in_progress',
  'on_hold',
] as const;
export const STATUSES = [...UNFINISHED_STATUSES, 'done', 'cancelled'] as const;
export const ACTION_TYPES = [
  'accepted',
  'assigned',
  'planned',
  'started',
  'held',
  'completed',
  'cancelled',
  'reopened',
  'commented',
] as const;
export const PUSH_KINDS = [
  'urgent_case',
  'assigned',
  'accepted',
  'planned',
  'completed',
  'cancelled',
  'reopened',
  'commented',
] as const;

export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type Status = (typeof STATUSES)[number];
export type ActionType = (typeof ACTION_TYPES)[number];
export type PushKind = (typeof PUSH_KINDS)[number];

/** The name of a deleted member in every reply. The app shows it in the reader's language. */
export const FORMER_MEMBER = 'Former member';
