// What the API answers with.
import * as z from 'zod';
import { ERROR_STATUS, type ErrorCode } from '../errors';
import { ACTION_TYPES, LANGUAGES, PRIORITIES, PUSH_KINDS, ROLES, STATUSES } from '../vocabulary';

// Formats are documented, not checked: the server made these values itself.
const id = z.string().meta({ format: 'uuid' });
const time = z.string().meta({ format: 'date-time' });
const day = z.string().meta({ format: 'date' });

export const organizationSchema = z.object({
  id,
  name: z.string(),
  defaultLanguage: z.enum(LANGUAGES),
  createdAt: time,
});

export const notificationSwitchesSchema = z.object({
  urgent: z.boolean(),
  assignments: z.boolean(),
  status: z.boolean(),
  comments: z.boolean(),
});

export const memberSchema = z.object({
  id,
  orgId: id,
  authUserId: id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  siteIds: z.array(id),
  active: z.boolean(),
  pushToken: z.string().nullable().describe('Null for anyone but the member themselves'),
  language: z.enum(LANGUAGES),
  notifications: notificationSwitchesSchema,
  createdAt: time,
  version: z.int(),
});

export const inviteSchema = z.object({
  id,
  orgId: id,
  organizationName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  siteIds: z.array(id),
  status: z.enum(['pending', 'accepted', 'revoked']),
  expiresAt: time,
});

export const siteSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  archived: z.boolean(),
  version: z.int(),
});

export const locationSchema = z.object({
  id,
  siteId: id,
  parentId: id.nullable(),
  name: z.string(),
  level: z.int(),
  archived: z.boolean(),
  version: z.int(),
});

export const caseSchema = z.object({
  id,
  orgId: id,
  siteId: id,
  siteName: z.string(),
  locationId: id,
  locationPath: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  priority: z.enum(PRIORITIES),
  status: z.enum(STATUSES),
  reporterId: id,
  reporterName: z.string(),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  plannedDate: day.nullable(),
  estimatedMinutes: z.int().nullable(),
  holdReason: z.string().nullable(),
  completionNote: z.string().nullable(),
  createdAt: time,
  updatedAt: time.describe('Later after every event, photo or erasure; never the same twice'),
  doneAt: time.nullable(),
  version: z.int(),
});

export const caseEventSchema = z.object({
  id,
  caseId: id,
  actorId: id,
  actorName: z.string(),
  type: z.enum(['created', ...ACTION_TYPES]),
  text: z.string().nullable(),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  plannedDate: day.nullable(),
  estimatedMinutes: z.int().nullable(),
  at: time,
});

export const photoSchema = z.object({
  id,
  caseId: id,
  eventId: id.nullable(),
  fileId: id,
  width: z.int(),
  height: z.int(),
  uploadedBy: id,
  at: time,
});

export const caseDetailSchema = caseSchema.extend({
  events: z.array(caseEventSchema),
  photos: z.array(photoSchema),
});

export const casePageSchema = z.object({
  items: z.array(caseSchema),
  nextCursor: z.string().nullable(),
});

export const deletionRequestSchema = z.object({
  id,
  memberId: id,
  requestedAt: time,
  status: z.enum(['pending', 'completed']),
});

const membership = {
  member: memberSchema.nullable(),
  organization: organizationSchema.nullable(),
  invites: z.array(inviteSchema).describe('The invites that this person can accept now'),
};

export const signedInSchema = z.object({ token: z.string(), ...membership });

export const meSchema = z.object({
  ...membership,
  expiredInvites: z.array(inviteSchema).describe('Lapsed invites, for someone with no membership'),
  deletionRequest: deletionRequestSchema.nullable(),
  soleMember: z
    .boolean()
    .describe('The only active member, whose deletion erases the organization'),
});

export const joinedSchema = z.object({ member: memberSchema, organization: organizationSchema });
export const foundedSchema = joinedSchema.extend({ site: siteSchema });
export const importedSchema = z.object({ created: z.int() });

/** One assignee's planned work on a day, cancelled cases aside. */
export const dayLoadSchema = z.object({ assigneeId: id, cases: z.int(), minutes: z.int() });

/** How many unfinished cases a member holds at a site. */
export const siteLoadSchema = z.object({ siteId: id, cases: z.int() });

export const caseChangedSchema = z.object({ caseId: id, version: z.int() });

export const pushSchema = z.object({
  id,
  kind: z.enum(PUSH_KINDS),
  caseId: id,
  title: z.string(),
  body: z.string(),
});

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]);

export const errorBodySchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string(), field: z.string().optional() }),
});

export function itemsOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export type Organization = z.infer<typeof organizationSchema>;
export type NotificationSwitches = z.infer<typeof notificationSwitchesSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type Site = z.infer<typeof siteSchema>;
export type Location = z.infer<typeof locationSchema>;
export type Case = z.infer<typeof caseSchema>;
export type CaseEvent = z.infer<typeof caseEventSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type CaseDetail = z.infer<typeof caseDetailSchema>;
export type CasePage = z.infer<typeof casePageSchema>;
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type Me = z.infer<typeof meSchema>;
export type DayLoad = z.infer<typeof dayLoadSchema>;
export type SiteLoad = z.infer<typeof siteLoadSchema>;
export type CaseChanged = z.infer<typeof caseChangedSchema>;
export type Push = z.infer<typeof pushSchema>;
