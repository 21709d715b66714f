import type { Words } from './en';

export const es: Words = {
  locale: 'es',
  heading: {
    invited: organisation => `Su invitación a ${organisation}`,
    changed: organisation => `Su visita a ${organisation} ha cambiado`,
    cancelled: organisation => `Su visita a ${organisation} se ha cancelado`,
  },
  greeting: guest => `Hola, ${guest}:`,
  lead: {
    invited: host =>
      `${host} le ha invitado. Muestre este código en recepción al llegar.`,
    changed: host =>
      `El plan de su visita con ${host} ha cambiado. Su código sigue siendo el mismo.`,
    cancelled: host =>
      `Su visita con ${host} se ha cancelado y su código ya no permite la entrada.`,
  },
  codeAlt: 'Su código QR para recepción',
  openPass: 'Abrir su pase',
  passNote:
    'Su pase muestra el código en grande y le permite responder a las preguntas de recepción antes de venir. No necesita cuenta ni aplicación.',
  replyNote: host => `Responda a este correo para escribir a ${host}.`,
  calendarTitle: (host, organisation) => `Visita a ${host}, ${organisation}`,
  when: 'Cuándo',
  next: 'Próxima visita',
  nextDay: 'termina al día siguiente',
  repeats: 'Se repite',
  everyDay: 'Todos los días',
  every: days => `Cada ${days}`,
  until: day => `hasta el ${day}`,
  notOn: 'Excepto',
  alsoOn: 'Trasladada a',
  timezone: 'Zona horaria',
  where: 'Dónde',
  host: 'Le recibe',
  onArrival: 'Al llegar',
  pass: {
    title: 'Pase de visitante',
    show: 'Muestre este código en recepción',
    showToLeave:
      'Su entrada está registrada. Muestre este código de nuevo al salir.',
    cancelled: 'Esta invitación se canceló',
    expired: 'Esta invitación ha caducado',
    used: 'Gracias por su visita',
    askHost: 'Para venir de nuevo, pida otra invitación a su anfitrión.',
    unknown: 'Este pase no es válido',
    unknownHelp:
      'Use el enlace de su último correo o pida a su anfitrión que lo reenvíe.',
  },
  form: {
    open: 'Rellenar sus datos ahora',
    reopen: 'Cambiar sus respuestas',
    done: 'Gracias. Recepción ya tiene sus datos.',
    title: 'Antes de venir',
    lead: 'Responda ahora y entrará con un solo escaneo. Su pase nunca muestra sus respuestas.',
    everyDate:
      'Lo que responda y firme vale para todas las fechas de esta invitación.',
    replaces:
      'Sus respuestas anteriores no se muestran. Cada una se conserva si no da otra.',
    check: 'Aún no se ha guardado nada. Revise los campos marcados.',
    choose: 'Elegir…',
    draw: 'Dibuje su firma',
    clear: 'Borrar',
    type: 'Firme escribiendo su nombre completo',
    or: 'o',
    send: 'Enviar a recepción',
    back: 'Volver a su pase',
  },
  details: { company: 'Empresa', phone: 'Teléfono' },
  problems: {
    required: 'Este campo es obligatorio',
    invalid_email: 'Escriba una dirección como nombre@example.com',
    invalid_phone: 'Escriba de 7 a 15 cifras, con un + delante si quiere',
    invalid_option: 'Elija una de las opciones',
    reworded: 'Este texto acaba de cambiar. Léalo y envíe de nuevo.',
    invalid: 'No se puede leer. Escríbalo de nuevo.',
  },
  tooLong: limit => `Use como máximo ${limit} caracteres`,
};
