// Times and days are ISO text and booleans are 0 or 1, so both databases hold the same values.
import type {
  Case,
  CaseEvent,
  DeletionRequest,
  Invite,
  Language,
  Organization,
  Photo,
  PushKind,
  Role,
} from '@janitorial/domain';

export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface OrganizationRow extends Organization {
  /** Rises whenever a site or a member gets another name. */
  namesVersion: number;
}

export interface UserRow {
  id: string;
  email: string;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  lastUsedAt: string;
}

export interface SignInCodeRow {
  emailHash: string;
  codeHash: string;
  wrongTries: number;
  expiresAt: string;
}

export interface QuotaUseRow {
  key: string;
  expiresAt: string;
}

export interface MemberRow {
  id: string;
  orgId: string;
  /** Null once the member is deleted. */
  userId: string | null;
  displayName: string;
  role: Role;
  /** A JSON array. */
  siteIds: string;
  active: Flag;
  pushToken: string | null;
  language: Language;
  /** A JSON object. */
  notifications: string;
  createdAt: string;
  version: number;
}

export interface InviteRow extends Omit<Invite, 'organizationName' | 'siteIds'> {
  /** A JSON array. */
  siteIds: string;
  /** When to try its mail next. Null once the mail is out. */
  mailDueAt: string | null;
}

interface PlaceRow {
  id: string;
  name: string;
  archived: Flag;
  version: number;
  /** Who created it with which content, to know a resent create after a rename. */
  origin: string | null;
}

export interface SiteRow extends PlaceRow {
  orgId: string;
  locationCount: number;
  /** New with every change to the tree. */
  treeTag: string;
}

export interface LocationRow extends PlaceRow {
  siteId: string;
  parentId: string | null;
  nameKey: string;
  level: number;
  /** Counts the site's nodes in order of creation, so a parent comes before its children. */
  position: number;
}

export type CaseRow = Omit<Case, 'siteName' | 'reporterName' | 'assigneeName'>;
export type EventRow = Omit<CaseEvent, 'actorName' | 'assigneeName'>;

export interface FileRow {
  id: string;
  photoId: string;
  thumbnail: Buffer;
  image: Buffer;
}

export interface NotificationRow {
  id: string;
  memberId: string;
  caseId: string;
  kind: PushKind;
  pushedAt: string | null;
  /** Until then an instance is mailing it, or waiting to try again. */
  mailLeaseEnd: string | null;
}

export interface DeletionRequestRow extends DeletionRequest {
  orgId: string;
  erasesOrganization: Flag;
}

export interface Tables {
  migrations: { number: number };
  organizations: OrganizationRow;
  users: UserRow;
  sessions: SessionRow;
  signInCodes: SignInCodeRow;
  quotaUses: QuotaUseRow;
  members: MemberRow;
  invites: InviteRow;
  sites: SiteRow;
  locations: LocationRow;
  cases: CaseRow;
  events: EventRow;
  photos: Photo;
  files: FileRow;
  notifications: NotificationRow;
  deletionRequests: DeletionRequestRow;
  /** Erasures whose traces may still be in the files. */
  owedScrubs: { id: string };
}
