import { photoFieldsSchema } from '@janitorial/domain/schemas';
import type { FastifyRequest } from 'fastify';
import { ApiError, inputErrorOf, invalidInput } from '../http/errors';

export interface Upload {
  id: string;
  eventId?: string;
  bytes: Buffer;
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const fields = new Map<string, unknown>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else if (part.fieldname === 'file') bytes = await part.toBuffer();
      else part.file.resume();
    }
  } catch (error) {
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError('too_large');
    }
    throw invalidInput('file', 'Expected a multipart form with one file.');
  }

  const { data, error } = photoFieldsSchema.safeParse(Object.fromEntries(fields));
  if (error) throw inputErrorOf(error, 'id');
  if (!bytes) throw invalidInput('file', 'The form has no file.');
  return { ...data, bytes };
}
