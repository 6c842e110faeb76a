// What the API takes. The app's forms check with the same schemas.
import * as z from 'zod';
import { LIMITS } from '../limits';
import { LANGUAGES, PRIORITIES, ROLES, STATUSES } from '../vocabulary';
import { notificationSwitchesSchema } from './records';
import { textSchema } from './text';

export const idSchema = z.guid().toLowerCase();
export const daySchema = z.iso.date();
export const nameSchema = textSchema(LIMITS.name);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

const version = z.int32().min(1);
const language = z.enum(LANGUAGES);
const remark = textSchema(LIMITS.remark);
const optionalRemark = textSchema({ ...LIMITS.remark, min: 0 }).nullish();
const minutes = z.int().min(LIMITS.estimatedMinutes.min).max(LIMITS.estimatedMinutes.max);

export const requestCodeSchema = z.object({ email: emailSchema });
export const verifyCodeSchema = z.object({ email: emailSchema, code: z.string().trim().max(64) });

export const profileUpdateSchema = z.object({
  version,
  displayName: nameSchema.optional(),
  language: language.optional(),
  notifications: notificationSwitchesSchema.partial().optional(),
});

export const pushTokenSchema = z.object({ token: textSchema({ min: 1, max: 512 }) });

export const newOrganizationSchema = z.object({ name: nameSchema, siteName: nameSchema, language });

export const siteUpdateSchema = z.object({
  name: nameSchema,
  archived: z.boolean().optional(),
  version: version.optional(),
});

export const locationUpdateSchema = siteUpdateSchema.extend({
  siteId: idSchema,
  parentId: idSchema.nullish(),
});

// Depth is left to the import, which refuses it as `too_deep`.
export const locationImportSchema = z.object({ paths: z.array(z.array(nameSchema).min(1)) });

export const memberUpdateSchema = z.object({
  version,
  role: z.enum(ROLES).optional(),
  siteIds: z.array(idSchema).optional(),
  active: z.boolean().optional(),
});

export const newInviteSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  siteIds: z.array(idSchema).optional(),
});

export const newCaseSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  locationId: idSchema,
  title: textSchema(LIMITS.title),
  description: textSchema(LIMITS.description).nullish(),
  priority: z.enum(PRIORITIES),
});

const move = z.object({ id: idSchema, version });

export const caseActionSchema = z.discriminatedUnion('type', [
  move.extend({ type: z.literal('accepted') }),
  move.extend({
    type: z.literal('assigned'),
    assigneeId: idSchema,
    plannedDate: daySchema.nullish(),
    estimatedMinutes: minutes.nullish(),
  }),
  move.extend({ type: z.literal('planned'), plannedDate: daySchema, estimatedMinutes: minutes }),
  move.extend({ type: z.literal('started') }),
  move.extend({ type: z.literal('held'), text: remark }),
  move.extend({ type: z.literal('completed'), text: textSchema(LIMITS.completionNote) }),
  move.extend({ type: z.literal('cancelled'), text: optionalRemark }),
  move.extend({ type: z.literal('reopened'), text: optionalRemark }),
  z.object({
    id: idSchema,
    type: z.literal('commented'),
    version: z.int().nullish(),
    text: remark,
  }),
]);

export const photoFieldsSchema = z.object({ id: idSchema, eventId: idSchema.optional() });

export const caseQuerySchema = z.object({
  status: z
    .string()
    .transform((list) => list.split(',').map((status) => status.trim()))
    .pipe(z.array(z.enum(STATUSES)))
    .describe('One status, or several with commas between')
    .optional(),
  site: idSchema.optional(),
  priority: z.enum(PRIORITIES).optional(),
  assignee: z.union([z.literal('none'), idSchema]).optional(),
  plannedFrom: daySchema.optional(),
  plannedTo: daySchema.optional(),
  unscheduled: z.stringbool().optional(),
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize.max).default(LIMITS.pageSize.default),
});

export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type NewOrganization = z.infer<typeof newOrganizationSchema>;
export type SiteUpdate = z.infer<typeof siteUpdateSchema>;
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;
export type NewInvite = z.infer<typeof newInviteSchema>;
export type NewCase = z.infer<typeof newCaseSchema>;
export type CaseAction = z.infer<typeof caseActionSchema>;
export type CaseQuery = z.infer<typeof caseQuerySchema>;
export type CaseFilter = Omit<CaseQuery, 'cursor' | 'limit'>;
