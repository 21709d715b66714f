export const host = {
  answer: `# Acepta o rechaza a un visitante

Cuando alguien pregunta por ti en recepción, recibes un aviso en pantalla, una notificación o un correo. Responde desde cualquiera de ellos, o en **$t(host.myVisits.waiting.tab)**, dentro de **$t(common.tabs.MyVisits)**.

- **$t(host.actions.accept)** registra su entrada y avisa a recepción.
- **$t(host.actions.reject)** le niega la entrada. Si das un motivo, es para recepción y no se envía al visitante.

Vale la primera respuesta. **$t(common.errors.already_handled)** significa que la visita se resolvió antes de que llegara la tuya, quizá por un administrador.

El enlace del correo no pide iniciar sesión y vale dos horas, así que no lo reenvíes.

## Si nadie registró su salida

Pasada la medianoche se te pregunta por ese visitante. Si ya no está, elige **$t(host.actions.left)**.

Por un grupo se pregunta una sola vez: **$t(host.actions.all_left)** registra la salida de todos sus invitados que seguían en la lista a medianoche.`,

  alerts: `# Recibe avisos con la aplicación cerrada

Abre **$t(settings.title)**, luego **$t(settings.notifications.title)**, y permítelas. Lo que te llega depende del dispositivo:

- **Aplicación abierta:** un aviso, en cualquier pantalla.
- **Android, aplicación cerrada:** una notificación, si tienes activada la opción **$t(host.background.label)**. Tras reiniciar el teléfono, abre Anteroom una vez. Si esa pantalla advierte del ahorro de batería, desactívalo para Anteroom.
- **iPhone, aplicación cerrada:** solo un correo, salvo que tu organización haya añadido su propio servicio push. Activa las notificaciones de tu aplicación de correo.
- **Navegador:** una notificación mientras haya una pestaña abierta, y un correo si no la estás usando.

Si ningún dispositivo muestra el aviso, o no respondes en 30 segundos a un visitante que espera, recibes un correo.

Añade tu teléfono en **$t(settings.profile.title)** para que recepción también pueda llamarte.`,

  invite: `# Invita a alguien

1. Elige **$t(common.mainActions.PreRegister)**, que en un teléfono es el botón redondo con un signo más. Un recepcionista elige **$t(host.myVisits.invite)** en **$t(host.myVisits.upcoming.tab)**, dentro de **$t(common.tabs.MyVisits)**.
2. Escribe el nombre y el correo del invitado.
3. Indica la ubicación, la fecha, las horas y el motivo. Las horas son las de la ubicación, y un final anterior al inicio cae en el día siguiente.
4. Indica el **$t(invites.form.language)** y elige **$t(invites.form.send_one)**.

Tu invitado recibe un correo con un código QR. Basta escanearlo en recepción para que entre: se te avisa y no tienes que aceptar.

El código vale ese día, hasta dos horas después del final. Un administrador también puede invitar en nombre de otro anfitrión.`,

  'change-invite': `# Cambia o cancela una invitación

En **$t(common.tabs.MyVisits)**, abre la invitación en **$t(host.myVisits.upcoming.tab)**. Verás si se envió su correo.

- **$t(invites.detail.resend)** manda otra vez el mismo código.
- **$t(invites.detail.share)** te da un enlace para enviarlo por otro medio.
- **$t(invites.detail.reschedule)** envía la nueva hora. El código no cambia.
- **$t(invites.detail.readdress)** envía un código nuevo a la nueva dirección. El anterior deja de valer.
- **$t(invites.cancel.label)** avisa al invitado por correo.

Para que alguien vuelva, abre su visita en **$t(host.myVisits.past.tab)** y elige **$t(invites.again)**.`,

  groups: `# Invita a un grupo

1. En **$t(common.mainActions.PreRegister)**, elige **$t(groups.title)**.
2. Escribe o pega un invitado por línea, con nombre y correo, y elige **$t(groups.list.add)**. Para usar un archivo, elige **$t(groups.list.fromFile)**.
3. Si una columna se leyó mal, elige **$t(imports.columns.match)**. Corrige o quita a los invitados marcados.
4. Indica la fecha, las horas y el motivo, y envía las invitaciones.

Un grupo admite hasta 1000 invitados, cada uno con su código. A medida que entran, un solo aviso cuenta cuántos han llegado.

## Cambio de planes

Abre el grupo en **$t(host.myVisits.upcoming.tab)** y elige **$t(groups.moveAll)** o **$t(groups.cancelAll)**. Elige a un invitado para cambiar solo su invitación.`,

  series: `# Invita a quien viene a menudo

1. En **$t(common.mainActions.PreRegister)**, indica el invitado y la primera fecha.
2. En **$t(groups.repeat.label)**, elige **$t(groups.repeat.rhythms.daily)**, **$t(groups.repeat.rhythms.weekly)** o **$t(groups.repeat.rhythms.weekdays)**.
3. Rellena **$t(groups.repeat.until)** y envía la invitación. Una serie puede durar hasta un año.

Tu invitado recibe un solo correo y un solo código para todas las fechas.

## Cambiar una fecha

Abre la invitación y elige la fecha en **$t(groups.repeat.allDates)**. **$t(invites.detail.reschedule)** y **$t(groups.repeat.cancelDate)** solo afectan a esa. Para terminar la serie, marca **$t(groups.repeat.cancelEveryDate)** al cancelar.`,

  'fill-ahead': `# Deja que el invitado rellene el formulario antes

Un invitado puede responder a las preguntas de la ubicación, y firmar, antes de venir. No necesita aplicación ni cuenta.

1. El invitado abre el enlace de su invitación.
2. Allí elige **Rellenar sus datos ahora**, responde y envía el formulario.
3. Su invitación se marca con **$t(invites.ready)**, y en recepción le basta con escanear su código.

En una serie, las respuestas valen para todas las fechas. Si no lo hace, recepción le pide las respuestas obligatorias cuando llega.`,

  away: `# Avisa de que estás ausente

1. Abre **$t(settings.title)** y elige **$t(host.away.title)**.
2. Rellena **$t(host.away.lastDay)** y, si quieres, **$t(host.away.cover)**.
3. Elige **$t(common.save)**.

Cuando alguien pregunte por ti, recepción verá que estás ausente y se le propondrá a tu colega. Las invitaciones que ya enviaste no cambian.

La ausencia termina sola. Si vuelves antes, ábrela de nuevo y elige **$t(host.away.back)**.`,
};
