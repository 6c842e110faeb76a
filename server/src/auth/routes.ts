import { requestCodeSchema, signedInSchema, verifyCodeSchema } from '@janitorial/domain/schemas';
import { noContent, type Routes } from '../http/routes';
import { updateMember } from '../people/queries';
import { endSessions } from './sessions';
import { sendCode, signIn } from './signIn';

export const authRoutes: Routes = (api, context) => {
  api.post(
    '/auth/request-code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a sign-in code',
        body: requestCodeSchema,
        response: { 204: noContent },
      },
    },
    async ({ body: { email }, ip, headers }, reply) => {
      const acceptLanguage = headers['accept-language'];
      await sendCode(context, { email, networkAddress: ip, acceptLanguage });
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade a code for a token',
        body: verifyCodeSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => signIn(context, body.email, body.code),
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'token' },
      schema: { summary: 'End this token', response: { 204: noContent } },
    },
    async ({ session: { member, tokenHash } }, reply) => {
      await context.database.write(async (tx) => {
        if (member) await updateMember(tx.db, member.id, { pushToken: null });
        await endSessions(context, tx, (where) => where('tokenHash', '=', tokenHash));
      });
      return reply.code(204).send();
    },
  );
};
