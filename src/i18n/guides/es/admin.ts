export const admin = {
  'set-up': `# Configura tu lugar de trabajo

Empiezas con una ubicación y un formulario breve, así que la recepción ya funciona. Hazla tuya en tres pasos:

1. En **$t(manage.staff.title)**, invita a tus recepcionistas y anfitriones, o impórtalos desde un archivo.
2. En **$t(manage.form.title)**, revisa qué se pregunta a los visitantes.
3. En **$t(common.tabs.Desk)**, elige **$t(desk.walkIn.title)** y registra a un visitante contigo como anfitrión. Verás los dos lados: la espera y el aviso.

## Dónde está cada cosa

En un teléfono, las pantallas de administración están en **$t(common.tabs.Manage)**, y el botón redondo es **$t(common.mainActions.PreRegister)**. En una pantalla ancha están todas en la barra lateral.`,

  staff: `# Invita al personal y asigna roles

1. Abre **$t(manage.staff.title)** y elige **$t(manage.staff.inviteShort)**.
2. Escribe el nombre y el correo, y elige el rol y las ubicaciones.
3. Elige **$t(manage.staff.send)**.

La persona recibe un código que dura 7 días. Puede ser anfitriona antes de iniciar sesión, porque los avisos le llegan por correo.

## Roles

- **$t(common.roles.host)**: responde a sus visitantes y envía invitaciones.
- **$t(common.roles.receptionist)**: además atiende la recepción de sus ubicaciones.
- **$t(common.roles.admin)**: ve todas las visitas y lo gestiona todo.

Activa **$t(manage.member.fireWarden)** para que un anfitrión pueda hacer el recuento en sus ubicaciones.

## Cambiar algo después

Abre su ficha y elige **$t(manage.member.edit)**. Un rol nuevo se aplica al instante. Mientras no se haya unido, también puedes elegir **$t(manage.member.resend)** o **$t(manage.member.withdraw)**. Si corriges su correo, la invitación va a la nueva dirección y el código anterior deja de funcionar.`,

  'import-staff': `# Importa el personal desde un archivo

Usa un archivo CSV o de Excel con el nombre y el correo de cada persona. El teléfono, el rol y las ubicaciones son opcionales. El límite es de 20 000 filas y 10 MB.

1. En **$t(manage.staff.title)**, elige **$t(manage.staff.import)** y luego **$t(imports.pick)**.
2. Si una columna se leyó mal, elige **$t(imports.columns.match)** e indica qué contiene.
3. Revisa **$t(imports.groups.add.label)**, **$t(imports.groups.change.label)** y **$t(imports.groups.skip.label)**. Aún no se ha guardado nada.
4. Activa o desactiva **$t(imports.invite.label)** y confirma con el botón de abajo.

Para invitarlos más tarde, elige **$t(manage.uninvited.inviteAll)** en **$t(manage.staff.title)**.

Puedes importar un archivo más reciente cuando quieras. Quien no esté en él queda como está, y una celda vacía no borra nada.`,

  leavers: `# Desactiva a quien se marcha

1. Abre su ficha en **$t(manage.staff.title)** y elige **$t(manage.deactivate.action)**.
2. Si tiene visitas abiertas, elige a un colega en **$t(manage.deactivate.successor)**.
3. Confirma. Se cierran todas sus sesiones y ya no puede recibir visitas.

Sus visitas pasadas siguen en el registro, y **$t(manage.member.reactivate)** le devuelve el acceso. No se puede desactivar al último administrador hasta que se una otro.

Para alguien que nunca se unió y no tiene visitas, elige en su lugar **$t(manage.member.withdraw)** o **$t(manage.member.remove)**.`,

  locations: `# Añade o cierra una ubicación

1. Abre **$t(manage.locations.title)** y elige **$t(manage.locations.add)**.
2. Indica su nombre y su zona horaria. Sus visitas se muestran siempre en su hora local.
3. Rellena **$t(manage.locations.address)** y **$t(manage.locations.notes)** si quieres que aparezcan en las invitaciones.
4. Elige **$t(common.save)** y asigna la ubicación a sus recepcionistas en **$t(manage.staff.title)**.

Para atender la recepción de otra ubicación, elige el nombre en la parte superior de **$t(common.tabs.Desk)**.

## Cerrar una ubicación

Ábrela y elige **$t(manage.locations.archive)**. No puede haber nadie dentro, esperando ni invitado. Sus visitas siguen en el registro, y **$t(manage.locations.restore)** la abre de nuevo.

**$t(manage.locations.delete)** solo sirve para una ubicación sin visitas.`,

  forms: `# Cambia el formulario de entrada

Cada ubicación tiene su propio formulario, de hasta 50 campos.

1. Abre **$t(manage.form.title)** y elige la ubicación si tienes varias.
2. Elige **$t(manage.field.add)** y dale una etiqueta y un tipo.
3. Activa **$t(manage.field.required)** si una visita sin cita debe responderlo, y elige **$t(common.done)**.
4. Arrastra los campos para ordenarlos, o usa las flechas. **$t(manage.form.preview)** muestra lo que verá recepción.
5. Elige **$t(manage.form.save)**.

## Conviene saber

- Un campo de tipo **$t(manage.types.signature-acknowledge)** muestra un texto, como tus normas de seguridad, para que el visitante lo firme. Cada visita conserva el texto que se firmó.
- **$t(manage.field.ocrKey)** indica qué dato de la tarjeta va en el campo. Para anotar documentos de identidad, añade un campo de texto y elige ahí **$t(manage.ocrKeys.id_number)**.
- **$t(manage.form.copy)** trae el formulario de otra ubicación.
- Si renombras o quitas un campo, las visitas pasadas conservan sus respuestas con la etiqueta anterior.`,

  dashboard: `# Entiende el panel

El **$t(common.tabs.Dashboard)** se actualiza solo. Elige el nombre de la parte superior para ver una ubicación o todas.

- **$t(ledger.tiles.on_site)**: han entrado y aún no han salido.
- **$t(ledger.tiles.checked_in_today)**: incluye a quienes ya se han ido.
- **$t(ledger.tiles.pending)**: esperan una respuesta en recepción.
- **$t(ledger.tiles.expected_today)**: invitados para hoy que aún no han llegado.

Elige un recuadro para ver sus visitas en el registro. «Hoy» es el día local de cada ubicación.

Debajo están las entradas de los últimos siete días y la sección **$t(ledger.dashboard.feed)**. Cuando un visitante espere tu decisión, elige **$t(ledger.dashboard.review)**.`,

  export: `# Exporta visitas a CSV o Excel

1. Abre **$t(ledger.log.title)** y elige **$t(ledger.export.title)**. Se mantienen los filtros del registro.
2. Indica las fechas, la ubicación y el **$t(ledger.export.format)**. Verás cuántas visitas coinciden.
3. Confirma con el botón de abajo. Un teléfono abre su menú de compartir, y un navegador descarga el archivo.

El archivo incluye los datos y las respuestas de cada visita. Las horas son las de cada ubicación, y los números de documento van ocultos.

En un archivo caben 50 000 visitas. Si hay más, exporta menos fechas cada vez.

El CSV pone un apóstrofo delante de un número como +442079460123 o 02079460123, y de todo lo que parezca una fórmula, para que la hoja de cálculo no lo cambie. **$t(ledger.export.xlsx)** no lo necesita ni lo añade.`,

  delete: `# Elimina una visita

1. Abre la visita en **$t(ledger.log.title)**.
2. Elige **$t(ledger.delete.action)** y luego **$t(ledger.delete.confirm)**.

Sus respuestas y su historial se borran para siempre, igual que los datos del visitante si ninguna otra visita los usa.

## Antes de eliminar

- Quien esté dentro desaparece de la lista de seguridad.
- A un invitado no se le avisa. Para que lo sepa, cancela antes la invitación.`,
};
