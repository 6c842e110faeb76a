// Machine-translated.
import type { Texts } from './texts';

export const es: Texts = {
  pushTitles: {
    urgent_case: 'Nuevo caso urgente',
    assigned: 'Se te ha asignado un caso',
    accepted: 'Tu caso se ha aceptado',
    planned: 'Tu caso se ha planificado',
    completed: 'Tu caso está resuelto',
    cancelled: 'Se ha cancelado un caso',
    reopened: 'Se ha reabierto un caso',
    commented: 'Nuevo comentario',
  },
  roles: { reporter: 'informante', janitor: 'conserje', admin: 'administrador' },
  codeMail: {
    subject: (code) => `${code} es tu código de acceso a Janitorial`,
    text: (code, minutes) =>
      `Tu código de acceso es ${code}. Sirve una sola vez, durante ${minutes} minutos.\n\n` +
      'Si no lo has pedido, puedes ignorar este correo.',
  },
  inviteMail: {
    subject: (organization) => `Únete a ${organization} en Janitorial`,
    text: (organization, role, url, days) =>
      `${organization} te ha invitado a Janitorial como ${role}.\n\n` +
      `Para unirte, inicia sesión con esta dirección de correo en un plazo de ${days} días:\n${url}`,
  },
  missedMail: {
    subject: (count) => `${count} novedades en tus casos`,
    footer: 'Recibes este correo cuando la app está cerrada. Elige tus avisos en Perfil.',
  },
};
