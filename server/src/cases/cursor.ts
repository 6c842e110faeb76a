import type { Case } from '@janitorial/domain';
import { idSchema } from '@janitorial/domain/schemas';
import * as z from 'zod';
import { invalidInput } from '../http/errors';

/** The last case of the page before. */
export type Cursor = Pick<Case, 'createdAt' | 'id'>;

const partsSchema = z.tuple([z.iso.datetime(), idSchema]);

export function encodeCursor({ createdAt, id }: Cursor): string {
  return Buffer.from(`${createdAt} ${id}`).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  const { data } = partsSchema.safeParse(Buffer.from(text, 'base64url').toString().split(' '));
  if (!data) throw invalidInput('cursor', 'The cursor is not one that this server gave.');
  return { createdAt: data[0], id: data[1] };
}
