import {
  caseActionSchema,
  caseDetailSchema,
  casePageSchema,
  caseQuerySchema,
  dayLoadSchema,
  daySchema,
  itemsOf,
  newCaseSchema,
} from '@janitorial/domain/schemas';
import * as z from 'zod';
import { CASE_WORK, memberOf, writeAs } from '../auth/access';
import {
  JSON_TYPE,
  answerSaved,
  idParams,
  savedReplies,
  sendBytes,
  type Routes,
} from '../http/routes';
import { actOnCase } from './act';
import { createCaseLister } from './list';
import { requireReadableCase, withDetail } from './queries';
import { reportCase } from './report';
import { dayLoadsOf } from './workload';

export const caseRoutes: Routes = (api, context) => {
  const { read } = context.database;
  const listCases = createCaseLister(read);

  api.get(
    '/cases',
    {
      schema: {
        summary: "A page of the caller's cases, newest first",
        querystring: caseQuerySchema,
        response: { 200: casePageSchema },
      },
    },
    async (request, reply) => sendBytes(reply, JSON_TYPE, await listCases(request, request.query)),
  );

  api.post(
    '/cases',
    {
      schema: {
        summary: 'Report a case',
        body: newCaseSchema,
        response: savedReplies(caseDetailSchema),
      },
    },
    async (request, reply) => {
      const saved = await writeAs(context, request, CASE_WORK, (tx, author) =>
        reportCase(context, tx, author, request.body),
      );
      return answerSaved(reply, saved);
    },
  );

  api.get(
    '/cases/:id',
    {
      schema: {
        summary: 'A case with its timeline and photos',
        params: idParams,
        response: { 200: caseDetailSchema },
      },
    },
    async (request) =>
      withDetail(read, await requireReadableCase(read, memberOf(request), request.params.id)),
  );

  api.post(
    '/cases/:id/events',
    {
      schema: {
        summary: 'Move a case on, or comment on it',
        params: idParams,
        body: caseActionSchema,
        response: savedReplies(caseDetailSchema),
      },
    },
    async (request, reply) => {
      const saved = await writeAs(context, request, CASE_WORK, (tx, actor) =>
        actOnCase(context, tx, actor, request.params.id, request.body),
      );
      return answerSaved(reply, saved);
    },
  );

  api.get(
    '/workload',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Each assignee's planned cases and minutes on a day",
        querystring: z.object({ date: daySchema }),
        response: { 200: itemsOf(dayLoadSchema) },
      },
    },
    async (request) => ({
      items: await dayLoadsOf(read, memberOf(request).orgId, request.query.date),
    }),
  );
};
