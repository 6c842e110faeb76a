import multipart from '@fastify/multipart';
import { LIMITS } from '@janitorial/domain';
import { photoFieldsSchema, photoSchema } from '@janitorial/domain/schemas';
import * as z from 'zod';
import { memberOf } from '../auth/access';
import { requireReadableCase } from '../cases/queries';
import { found } from '../http/errors';
import { answerSaved, idParams, savedReplies, sendBytes, type Routes } from '../http/routes';
import { attachPhoto } from './attach';
import { findPhoto, readFile } from './queries';
import { readUpload } from './upload';

const JPEG_TYPE = 'image/jpeg';
const binary = z.string().meta({ format: 'binary' });

export const photoRoutes: Routes = async (api, context) => {
  const { read } = context.database;
  await api.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 8, fieldSize: 200 },
  });

  api.post(
    '/cases/:id/photos',
    {
      config: { streamedBody: photoFieldsSchema.extend({ file: binary }) },
      schema: {
        summary: 'Add a JPEG to a report, or to a completion',
        consumes: ['multipart/form-data'],
        params: idParams,
        response: savedReplies(photoSchema),
      },
    },
    async (request, reply) => {
      const upload = await readUpload(request);
      return answerSaved(reply, await attachPhoto(context, request, request.params.id, upload));
    },
  );

  api.get(
    '/photos/:id',
    {
      schema: {
        summary: 'A photo or its thumbnail',
        params: idParams,
        querystring: z.object({ size: z.literal('thumb').optional() }),
        response: { 200: { content: { [JPEG_TYPE]: { schema: binary } } } },
      },
    },
    async (request, reply) => {
      const photo = found(await findPhoto(read, request.params.id));
      await requireReadableCase(read, memberOf(request), photo.caseId);
      const rendition = request.query.size ? 'thumbnail' : 'image';
      const bytes = found(await readFile(read, photo.fileId, rendition));
      // The app keeps its own copy and asks for none in the browser's cache, which it could not erase.
      const mayStore = !request.headers['cache-control']?.includes('no-store');
      if (mayStore) reply.header('cache-control', 'private, max-age=604800, immutable');
      reply.header('vary', 'Authorization');
      return sendBytes(reply, JPEG_TYPE, bytes);
    },
  );
};
