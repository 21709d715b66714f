export const receptionist = {
  'walk-in': `# Registra una visita sin cita

1. En **$t(common.tabs.Desk)**, elige **$t(desk.walkIn.title)**.
2. Escribe los datos del visitante o elige **$t(scan.button)**. Los campos con asterisco son obligatorios.
3. Busca al anfitrión por su nombre y elige el motivo.
4. Elige **$t(desk.walkIn.submit)**.

Cuando el anfitrión acepta, la pantalla cambia a **$t(common.status.accepted)** y la entrada queda registrada. No hace falta esperar: elige **$t(desk.waiting.next)** y verás la respuesta en **$t(common.tabs.Desk)**.

## Conviene saber

- Al escribir un nombre, verás si esa persona tiene una invitación para hoy o ya está dentro. Si ha venido antes, elige **$t(desk.offers.fillIn)**.
- Si el formulario pide una firma, elige **$t(desk.signature.readAndSign)** y entrega el dispositivo.
- Si trabajas en varias ubicaciones, elige el nombre en la parte superior de **$t(common.tabs.Desk)** para cambiar.`,

  'scan-card': `# Escanea una tarjeta o un documento

1. En **$t(desk.walkIn.title)**, elige **$t(scan.button)**.
2. Llena el marco con la tarjeta, la licencia o el pasaporte y haz la foto. Si el reverso tiene un código de barras, ese lado se lee mejor.
3. Comprueba con el visitante los campos marcados con **$t(desk.walkIn.fromScan)**.

El escaneo solo rellena los campos vacíos y nunca envía el formulario. La foto se lee en este dispositivo y se borra. Nunca se sube.

## Si no funciona

Apoya la tarjeta en una superficie plana, sin reflejos, y prueba otra vez. Si ves **$t(scan.camera.blocked.title)**, permite la cámara en los ajustes del teléfono o del navegador. Siempre puedes escribir los datos.`,

  waiting: `# Si el anfitrión no responde

A los cinco minutos, o enseguida si no llegó ningún aviso, el visitante se marca con **$t(desk.call.title)**. Abre su visita en **$t(common.tabs.Desk)** y elige:

- **$t(desk.call.title)** para marcar su número y verlo.
- **$t(desk.waiting.remind)** para avisarle otra vez.
- **$t(desk.waiting.changeHost)** para preguntar a un colega. No puedes elegirte a ti.
- **$t(desk.waiting.escalate)** para que decidan ellos, por ejemplo si el anfitrión dijo que sí por teléfono.
- **$t(desk.cancel.title)** si el visitante se va. El anfitrión recibe tu nota.

## Otros resultados

- **$t(common.status.rejected)**: el motivo queda oculto, porque el visitante podría ver tu pantalla. Elige **$t(desk.waiting.showReason)** para leerlo.
- **$t(common.visit.held)**: se ha avisado a los administradores. Pide al visitante que tome asiento.`,

  'scan-qr': `# Registra la entrada con un código QR

1. En **$t(common.tabs.Desk)**, elige **$t(common.mainActions.ScanQr)**.
2. Apunta la cámara al código del invitado o usa un lector de mano. Se registra su entrada y se avisa a su anfitrión.
3. Si faltan respuestas del formulario, pídelas ahora. O elige **$t(desk.details.later)** y después **$t(desk.details.take)** en la lista **$t(desk.lists.onSite.title)**.

Si un invitado no trae su código, búscalo en **$t(desk.lists.expected.title)** y elige **$t(invites.expected.checkIn)**.

## Si se rechaza el código

La pantalla dice por qué. Un código vale en su ubicación, en su día y hasta dos horas después del final previsto de la visita.

Si es para otro día o ya se usó, **$t(invites.scan.walkIn)** abre el formulario ya rellenado. A cualquier otra persona puedes registrarla con **$t(desk.walkIn.title)**.`,

  badges: `# Imprime una acreditación

1. Registra la entrada del visitante.
2. Elige **$t(rollCall.badge.print)**. Para imprimirla más tarde, abre su visita en la lista **$t(desk.lists.onSite.title)**.
3. Elige tu impresora. La acreditación está pensada para etiquetas de 62 × 100 mm.

Muestra el nombre y la empresa del visitante, su anfitrión, la fecha y un código QR. Al escanear ese código se ofrece registrar la salida. Nunca registra una entrada.`,

  checkout: `# Registra una salida

Usa lo que te resulte más rápido:

- En la lista **$t(desk.lists.onSite.title)**, desliza al visitante hacia la izquierda o elige el icono de salida que tiene al lado.
- En **$t(common.tabs.Desk)**, elige **$t(desk.checkout.title)** y búscalo.
- Elige **$t(common.mainActions.ScanQr)**, escanea su acreditación o su invitación y confirma.

## ¿Te equivocaste de persona?

Elige **$t(common.undo)** en el mensaje que aparece, o pulsa Ctrl+Z en un ordenador. Durante diez minutos, también puedes abrir la visita en el registro y elegir **$t(ledger.visit.undo)**.

## Si sigue en la lista al día siguiente

Se marca con **$t(common.visit.overdue)** y se pregunta a su anfitrión si se fue. Al registrar su salida, se te pregunta cuándo se marchó.`,

  log: `# Busca o corrige una visita

1. Abre **$t(ledger.log.title)**. En un teléfono, su pestaña es **$t(common.tabs.Log)**.
2. Busca por visitante, empresa o anfitrión, o filtra por fecha, ubicación, estado o anfitrión.
3. Elige una visita para ver sus respuestas y, en **$t(ledger.visit.timeline)**, quién hizo qué.

Un recepcionista ve las visitas de sus ubicaciones y las suyas propias. Un administrador las ve todas.

## Corregir un error

Abre la visita y elige **$t(desk.details.CorrectVisit)**. Puedes hacerlo hasta la salida, y queda anotado en el historial.`,
};
