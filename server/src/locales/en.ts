import type { Texts } from './texts';

export const en: Texts = {
  pushTitles: {
    urgent_case: 'New urgent case',
    assigned: 'A case was assigned to you',
    accepted: 'Your case was accepted',
    planned: 'Your case was planned',
    completed: 'Your case is done',
    cancelled: 'A case was cancelled',
    reopened: 'A case was reopened',
    commented: 'New comment',
  },
  roles: { reporter: 'a reporter', janitor: 'a janitor', admin: 'an administrator' },
  codeMail: {
    subject: (code) => `${code} is your Janitorial sign-in code`,
    text: (code, minutes) =>
      `Your sign-in code is ${code}. It works once, within ${minutes} minutes.\n\n` +
      'If you did not ask for it, you can ignore this mail.',
  },
  inviteMail: {
    subject: (organization) => `Join ${organization} on Janitorial`,
    text: (organization, role, url, days) =>
      `${organization} has invited you to Janitorial as ${role}.\n\n` +
      `To join, sign in with this e-mail address within ${days} days:\n${url}`,
  },
  missedMail: {
    subject: (count) => `${count} updates on your cases`,
    footer: 'You get this mail when the app is closed. Choose what to hear about in Profile.',
  },
};
