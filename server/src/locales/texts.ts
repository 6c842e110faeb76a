import type { PushKind, Role } from '@janitorial/domain';

/** All that the server writes to people. Values are put in as they are, never parsed. */
export interface Texts {
  pushTitles: Record<PushKind, string>;
  roles: Record<Role, string>;
  codeMail: {
    subject(code: string): string;
    text(code: string, minutes: number): string;
  };
  inviteMail: {
    subject(organization: string): string;
    text(organization: string, role: string, url: string, days: number): string;
  };
  missedMail: {
    /** For two or more. */
    subject(count: number): string;
    footer: string;
  };
}
