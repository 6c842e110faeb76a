import { sql } from 'kysely';
import type { Db, Engine } from '../database';

const PEOPLE = `
  create table organizations (
    id text primary key,
    name text not null,
    "defaultLanguage" text not null,
    "createdAt" text not null,
    "namesVersion" integer not null
  );

  create table users (id text primary key, email text not null unique);

  create table sessions (
    "tokenHash" text primary key,
    "userId" text not null references users on delete cascade,
    "lastUsedAt" text not null
  );
  create index sessions_by_user on sessions ("userId");

  create table "signInCodes" (
    "emailHash" text primary key,
    "codeHash" text not null,
    "wrongTries" integer not null,
    "expiresAt" text not null
  );

  create table "quotaUses" (key text not null, "expiresAt" text not null);
  create index quota_uses_by_key on "quotaUses" (key, "expiresAt");

  create table members (
    id text primary key,
    "orgId" text not null references organizations on delete cascade,
    "userId" text unique references users,
    "displayName" text not null,
    role text not null,
    "siteIds" text not null,
    active integer not null,
    "pushToken" text unique,
    language text not null,
    notifications text not null,
    "createdAt" text not null,
    version integer not null
  );
  create index members_by_role on members ("orgId", active, role);

  create table invites (
    id text primary key,
    "orgId" text not null references organizations on delete cascade,
    email text not null,
    role text not null,
    "siteIds" text not null,
    status text not null,
    "expiresAt" text not null,
    "mailDueAt" text
  );
  create index invites_by_email on invites (email);
  create index invites_by_organization on invites ("orgId", status);
  create index invites_to_mail on invites ("mailDueAt") where "mailDueAt" is not null;

  create table "deletionRequests" (
    id text primary key,
    "orgId" text not null references organizations on delete cascade,
    "memberId" text not null unique references members on delete cascade,
    "requestedAt" text not null,
    status text not null,
    "erasesOrganization" integer not null
  );

  create table "owedScrubs" (id text primary key);
`;

const PLACES = `
  create table sites (
    id text primary key,
    "orgId" text not null references organizations on delete cascade,
    name text not null,
    archived integer not null,
    version integer not null,
    origin text,
    "locationCount" integer not null,
    "treeTag" text not null
  );
  create index sites_by_organization on sites ("orgId");

  create table locations (
    id text primary key,
    "siteId" text not null references sites on delete cascade,
    "parentId" text,
    name text not null,
    "nameKey" text not null,
    level integer not null,
    position integer not null,
    archived integer not null,
    version integer not null,
    origin text
  );
  create unique index locations_in_order on locations ("siteId", position);
  create index locations_by_name on locations ("parentId", "nameKey", "siteId");
`;

// The order of a list, then what else a list reads, so that it never needs the table.
const LIST_COLUMNS = 'status, priority, "createdAt", id, "updatedAt", "plannedDate"';

const CASES = `
  create table cases (
    id text primary key,
    "orgId" text not null references organizations,
    "siteId" text not null references sites,
    "reporterId" text not null references members,
    "assigneeId" text references members,
    status text not null,
    priority text not null,
    "plannedDate" text,
    "estimatedMinutes" integer,
    "createdAt" text not null,
    "updatedAt" text not null,
    "doneAt" text,
    version integer not null,
    "locationId" text not null,
    "locationPath" text not null,
    title text not null,
    description text,
    "holdReason" text,
    "completionNote" text
  );
  create index cases_by_organization on cases ("orgId", ${LIST_COLUMNS}, "assigneeId");
  create index cases_by_site on cases ("siteId", ${LIST_COLUMNS}, "assigneeId");
  create index cases_by_reporter on cases ("reporterId", ${LIST_COLUMNS}, "assigneeId", "siteId");
  create index cases_by_assignee on cases ("assigneeId", ${LIST_COLUMNS}, "siteId")
    where "assigneeId" is not null;
  create index cases_by_day on cases ("orgId", "plannedDate")
    where "plannedDate" is not null;

  create table events (
    id text primary key,
    "caseId" text not null references cases on delete cascade,
    "actorId" text not null,
    type text not null,
    "assigneeId" text,
    "plannedDate" text,
    "estimatedMinutes" integer,
    at text not null,
    text text
  );
  create index events_by_case on events ("caseId", at);

  create table photos (
    id text primary key,
    "caseId" text not null references cases on delete cascade,
    "eventId" text,
    "fileId" text not null,
    width integer not null,
    height integer not null,
    "uploadedBy" text not null,
    at text not null
  );
  create index photos_by_case on photos ("caseId", at);
  create index photos_by_uploader on photos ("uploadedBy");

  create table notifications (
    id text primary key,
    "memberId" text not null,
    "caseId" text not null references cases on delete cascade,
    kind text not null,
    "pushedAt" text,
    "mailLeaseEnd" text
  );
  create index notifications_by_push on notifications ("pushedAt");
`;

// The condition is always true, and keeps SQLite from this index unless a query repeats it.
// Else it would look for a few open cases by walking the whole history.
const casesByAge = (engine: Engine): string => `
  create index cases_by_age on cases ("orgId", "createdAt", id)
    ${engine === 'sqlite' ? 'where version > 0' : ''};
`;

// SQLite moves the first page's worth of a row about, and can leave copies of it. The padding
// keeps the images in overflow pages, which never move and are zeroed when the row is deleted.
const IMAGE_COLUMNS: Record<Engine, string> = {
  sqlite: 'padding blob default (zeroblob(4096)), thumbnail blob not null, image blob not null',
  postgres: 'thumbnail bytea not null, image bytea not null',
};

const filesOf = (engine: Engine): string => `
  create table files (
    id text primary key,
    "photoId" text not null unique references photos on delete cascade,
    ${IMAGE_COLUMNS[engine]}
  );
`;

// Where Socket.IO's adapter puts a message that is too long for NOTIFY.
const SOCKET_MESSAGES = `
  create unlogged table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`;

export async function createFirstTables(db: Db, engine: Engine): Promise<void> {
  const parts = [PEOPLE, PLACES, CASES, casesByAge(engine), filesOf(engine)];
  if (engine === 'postgres') parts.push(SOCKET_MESSAGES);
  for (const statement of parts.join('').split(';')) {
    if (statement.trim()) await sql.raw(statement).execute(db);
  }
}
