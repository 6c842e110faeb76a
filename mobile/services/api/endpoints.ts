import type * as domain from '@janitorial/domain';
import {
  caseDetailSchema,
  casePageSchema,
  dayLoadSchema,
  deletionRequestSchema,
  foundedSchema,
  importedSchema,
  inviteSchema,
  itemsOf,
  joinedSchema,
  locationSchema,
  meSchema,
  memberSchema,
  photoSchema,
  signedInSchema,
  siteLoadSchema,
  siteSchema,
} from '@janitorial/domain/schemas';
import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import type { Send } from './http';

type Reader<Result> = (response: AxiosResponse) => Result | undefined;

function json<Result>(
  schema: ZodType<Result>,
  isOurs?: (reply: Result) => boolean,
): Reader<Result> {
  return ({ data }) => {
    const reply = schema.safeParse(data).data;
    return reply !== undefined && isOurs?.(reply) !== false ? reply : undefined;
  };
}

function items<Item>(schema: ZodType<Item>): Reader<Item[]> {
  const read = json(itemsOf(schema));
  return (response) => read(response)?.items;
}

const noContent: Reader<null> = ({ status }) => (status === 204 ? null : undefined);

export interface TaggedLocations {
  etag: string | null;
  locations: domain.Location[];
}

export interface PhotoUpload {
  id: string;
  caseId: string;
  eventId: string | null;
  file: Blob;
  onProgress(share: number): void;
}

export type PhotoSize = 'thumb' | 'full';
export type Api = ReturnType<typeof createApi>;

export function createApi(send: Send) {
  const get = <Result>(url: string, read: Reader<Result>, params?: object): Promise<Result> =>
    send({ url, params }, read);
  // An empty object, since some platforms give an absent body a type that the server refuses.
  const post = <Result>(url: string, read: Reader<Result>, data: object = {}): Promise<Result> =>
    send({ method: 'POST', url, data }, read);
  const put = <Result>(url: string, read: Reader<Result>, data: object): Promise<Result> =>
    send({ method: 'PUT', url, data }, read);

  return {
    health: () => get('/health', ({ data }) => (data?.status === 'ok' ? null : undefined)),
    requestCode: (email: string) => post('/auth/request-code', noContent, { email }),
    verifyCode: (email: string, code: string) =>
      post('/auth/verify', json(signedInSchema), { email, code }),
    signOut: () => post('/auth/sign-out', noContent),

    me: () => get('/me', json(meSchema)),
    updateProfile: (update: domain.ProfileUpdate) => put('/me', json(memberSchema), update),
    savePushToken: (token: string) => put('/me/push-token', noContent, { token }),
    requestDeletion: () => post('/deletion-requests', json(deletionRequestSchema)),
    createOrganization: (fields: domain.NewOrganization) =>
      post('/organizations', json(foundedSchema), fields),

    sites: () => get('/sites', items(siteSchema)),
    saveSite: (id: string, update: domain.SiteUpdate) =>
      put(`/sites/${id}`, json(siteSchema), update),
    saveLocation: (id: string, update: domain.LocationUpdate) =>
      put(`/locations/${id}`, json(locationSchema), update),
    importLocations: (siteId: string, paths: string[][]) =>
      send(
        {
          method: 'POST',
          url: `/sites/${siteId}/locations/import`,
          data: { paths },
          isLarge: true,
        },
        json(importedSchema),
      ),
    /** Null when the tree is still the one that `etag` names. */
    locations: (siteId: string, etag: string | null) =>
      send<TaggedLocations | null>(
        {
          url: `/sites/${siteId}/locations`,
          headers: etag ? { 'If-None-Match': etag } : {},
          isLarge: true,
        },
        (response) => {
          if (response.status === 304) return null;
          const locations = items(locationSchema)(response);
          return locations && { locations, etag: response.headers.etag ?? null };
        },
      ),

    members: () => get('/members', items(memberSchema)),
    updateMember: (id: string, update: domain.MemberUpdate) =>
      put(`/members/${id}`, json(memberSchema), update),
    memberWorkload: (id: string) => get(`/members/${id}/workload`, items(siteLoadSchema)),
    dayWorkload: (date: string) => get('/workload', items(dayLoadSchema), { date }),
    invites: () => get('/invites', items(inviteSchema)),
    invite: (fields: domain.NewInvite) => post('/invites', json(inviteSchema), fields),
    revokeInvite: (id: string) => send({ method: 'DELETE', url: `/invites/${id}` }, noContent),
    acceptInvite: (id: string) => post(`/invites/${id}/accept`, json(joinedSchema)),

    cases: (query: Partial<domain.CaseQuery>) =>
      get('/cases', json(casePageSchema), { ...query, status: query.status?.join(',') }),
    caseDetail: (id: string) => get(`/cases/${encodeURIComponent(id)}`, json(caseDetailSchema)),
    createCase: (report: domain.NewCase) =>
      post(
        '/cases',
        json(caseDetailSchema, ({ id }) => id === report.id),
        report,
      ),
    actOnCase: (caseId: string, action: domain.CaseAction) =>
      post(
        `/cases/${caseId}/events`,
        json(caseDetailSchema, ({ events }) => events.some(({ id }) => id === action.id)),
        action,
      ),
    uploadPhoto({ id, caseId, eventId, file, onProgress }: PhotoUpload) {
      const form = new FormData();
      form.append('id', id);
      if (eventId) form.append('eventId', eventId);
      form.append('file', file);
      return send(
        {
          method: 'POST',
          url: `/cases/${caseId}/photos`,
          data: form,
          // Without it axios labels the form as URL-encoded on a phone. The boundary is added later.
          headers: { 'Content-Type': 'multipart/form-data' },
          isLarge: true,
          onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
        },
        json(photoSchema, (photo) => photo.id === id),
      );
    },
    photo: (id: string, size: PhotoSize) =>
      send(
        {
          url: `/photos/${id}`,
          params: size === 'thumb' ? { size } : {},
          // The app keeps its own copy, which it can erase at sign-out. The HTTP cache it can't.
          headers: { 'Cache-Control': 'no-store' },
          responseType: 'arraybuffer',
          isLarge: true,
        },
        ({ data, headers }) =>
          headers['content-type'] === 'image/jpeg'
            ? new Uint8Array(data as ArrayBuffer)
            : undefined,
      ),
  };
}
