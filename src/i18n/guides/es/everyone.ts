export const everyone = {
  'roll-call': `# Haz el recuento en una evacuación

**Primero ponte a salvo.** Pueden hacer el recuento los administradores, los recepcionistas y los responsables de evacuación. Incluye a los visitantes que están dentro o esperando. **El personal no aparece.**

1. Elige la sirena en la parte superior de tu pantalla de inicio y luego **$t(rollCall.start.action)**. Si ya hay uno en marcha, elige **$t(rollCall.start.join)**.
2. Marca a cada visitante que esté a salvo. Elige un nombre para llamarle o llamar a su anfitrión.
3. Para alguien que no se registró, elige **$t(rollCall.add.title)**. Es el icono de una persona con un signo más, arriba.
4. Al acabar, usa **$t(rollCall.end.hint)**, o **$t(rollCall.end.action)** en una pantalla ancha. Después puedes compartir o imprimir el informe.

Pueden marcar varias personas a la vez. Sin conexión, continúa: tus marcas se envían cuando vuelve, y solo entonces se avisa a los anfitriones.

## Si tu invitado está en la lista

Abre el aviso e indica dónde está, por ejemplo **$t(rollCall.guests.answers.with_me)** o **$t(rollCall.guests.answers.inside)**. Quien hace el recuento ve tu respuesta y es quien lo marca a salvo.`,

  offline: `# Si no hay conexión

La parte superior de tu pantalla de inicio muestra **$t(common.connection.live)**, **$t(common.connection.reconnecting)** o **$t(common.connection.offline)**.

## Lo que sigue funcionando

- Las listas que este dispositivo ya cargó, como **$t(desk.lists.onSite.title)** y **$t(common.tabs.MyVisits)**. Cada una dice de cuándo es.
- El recuento, con la última lista que guardó el dispositivo.
- Estas guías.

## Lo que tiene que esperar

Las visitas sin cita, los códigos QR, las salidas, las respuestas y las invitaciones necesitan el servidor. No quedan en cola: se te avisa y puedes intentarlo más tarde. Mientras tanto, anota en papel quién entra y quién sale.

Anteroom se reconecta y actualiza sus listas por sí solo.`,

  account: `# Tu contraseña, tu idioma y tu perfil

Elige tus iniciales para abrir **$t(settings.title)**.

- **$t(settings.profile.title)**: tu nombre y el teléfono al que llama recepción.
- **$t(settings.language)**: el de la aplicación y el de los correos que recibes.
- **$t(settings.darkMode)**: desactívalo para una pantalla clara.
- **$t(settings.password.title)**: cierra la sesión en tus otros dispositivos.
- **$t(settings.signOut.title)**: borra las listas guardadas en este dispositivo y detiene sus avisos.

## Iniciar sesión

Si no puedes entrar, elige **$t(auth.signIn.forgot)** para recibir un código por correo. Dura 15 minutos.

Un navegador cierra tu sesión a las 12 horas, salvo que marques **$t(auth.fields.keepSignedIn)**. No lo marques en un equipo compartido.`,
};
