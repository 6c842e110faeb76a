/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_code: 401,
  unauthenticated: 401,
  forbidden: 403,
  invalid_move: 403,
  reopen_expired: 403,
  ineligible_assignee: 403,
  location_archived: 403,
  too_deep: 403,
  name_taken: 403,
  too_many_locations: 403,
  photo_limit: 403,
  last_admin: 403,
  already_member: 403,
  member_inactive: 403,
  id_taken: 403,
  not_found: 404,
  version_conflict: 409,
  too_large: 413,
  unsupported_photo: 415,
  rate_limited: 429,
  internal: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
