// Machine-translated.
import type { Texts } from './texts';

export const sv: Texts = {
  pushTitles: {
    urgent_case: 'Nytt brådskande ärende',
    assigned: 'Du har tilldelats ett ärende',
    accepted: 'Ditt ärende har accepterats',
    planned: 'Ditt ärende har planerats',
    completed: 'Ditt ärende är klart',
    cancelled: 'Ett ärende har avbrutits',
    reopened: 'Ett ärende har öppnats igen',
    commented: 'Ny kommentar',
  },
  roles: { reporter: 'anmälare', janitor: 'vaktmästare', admin: 'administratör' },
  codeMail: {
    subject: (code) => `${code} är din inloggningskod till Janitorial`,
    text: (code, minutes) =>
      `Din inloggningskod är ${code}. Den fungerar en gång, inom ${minutes} minuter.\n\n` +
      'Om du inte har bett om den kan du bortse från det här mejlet.',
  },
  inviteMail: {
    subject: (organization) => `Gå med i ${organization} på Janitorial`,
    text: (organization, role, url, days) =>
      `${organization} har bjudit in dig till Janitorial som ${role}.\n\n` +
      `Logga in med den här e-postadressen inom ${days} dagar för att gå med:\n${url}`,
  },
  missedMail: {
    subject: (count) => `${count} uppdateringar i dina ärenden`,
    footer: 'Du får det här mejlet när appen är stängd. Välj dina aviseringar under Profil.',
  },
};
