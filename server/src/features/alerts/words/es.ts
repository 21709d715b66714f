import type { Words } from './en';

export const es: Words = {
  locale: 'es',
  headlines: {
    waiting: ({ visitor, location }) => `${visitor} te espera en ${location}`,
    escalated: ({ visitor, host, location }) =>
      `${visitor} espera a ${host} en ${location}`,
    arrived: ({ visitor, location }) => `${visitor} ha llegado a ${location}`,
    group_arrived: ({ arrived, guests, location }) =>
      `Han llegado ${arrived} de ${guests} a ${location}`,
    cancelled: ({ visitor, location }) =>
      `${visitor} ya no espera en ${location}`,
    held: ({ location }) =>
      `Una visita en ${location} requiere revisión de seguridad`,
    held_at_desk: ({ location }) =>
      `Un visitante en la recepción de ${location} requiere revisión de seguridad`,
    overdue: ({ visitor, location }) => `¿Ha salido ${visitor} de ${location}?`,
    group_overdue: ({ overdue, location }) =>
      `¿Han salido ${overdue} invitados de tu grupo de ${location}?`,
    roll_call: ({ location }) => `Recuento en ${location}`,
  },
  advice: {
    escalated: 'Decide tú en lugar del anfitrión.',
    held: 'Nadie puede admitir a este visitante hasta que lo autorice un administrador.',
    held_at_desk:
      'Está esperando allí ahora. Nadie puede admitirle hasta que lo autorice un administrador.',
    overdue:
      'No se registró su salida, así que sigue en la lista de personas a las que buscar en una emergencia.',
    group_overdue:
      'No se registró su salida, así que siguen en la lista de personas a las que buscar en una emergencia. Una sola respuesta registra la salida de todos.',
    roll_call:
      'Tus invitados están en la lista. Cuando estés a salvo, indica dónde están.',
  },
  facts: {
    note: 'Nota de recepción',
    visitor: 'Visitante',
    latest: 'Última llegada',
    company: 'Empresa',
    purpose: 'Motivo',
    host: 'Anfitrión',
    arrived: 'Llegada',
  },
  choices: {
    accept: 'Aceptar',
    reject: 'Rechazar',
    left: 'Ya se ha ido',
    all_left: 'Ya se han ido todos',
  },
  openApp: 'Abrir en Anteroom',
  linkNote:
    'Estos enlaces funcionan durante dos horas sin iniciar sesión, así que no reenvíes este correo.',
  page: {
    reason: 'Motivo, para recepción (opcional)',
    badReason: limit => `Usa texto simple de ${limit} caracteres como máximo.`,
    leftAt: 'Cuándo se fue, si lo sabes',
    badTime: 'Elige una hora entre su llegada y ahora.',
    mayHaveLeft:
      'Llegó hace más de una hora y puede que se haya ido. Si aceptas, constará que está en el edificio.',
    instead: choice => `${choice} en su lugar`,
    done: {
      accept: visitor => [
        'Aceptada',
        `Entrada de ${visitor} registrada. Recepción ya lo sabe.`,
      ],
      reject: visitor => [
        'Rechazada',
        `Recepción ya sabe que no debe admitir a ${visitor}.`,
      ],
      left: visitor => [
        'Salida registrada',
        `Gracias. Ya no consta que ${visitor} esté en el edificio.`,
      ],
    },
    allLeft: [
      'Salidas registradas',
      'Gracias. Ya no consta que estos invitados estén en el edificio.',
    ],
    handled: [
      'Ya se ha resuelto',
      'Esta visita ya se ha respondido o cancelado. No hay nada más que hacer.',
    ],
    gone: [
      'Este enlace ya no funciona',
      'Ha caducado o ya no te corresponde responder a esta visita. Abre Anteroom o pregunta en recepción.',
    ],
  },
};
