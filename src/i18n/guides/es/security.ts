export const security = {
  watchlist: `# Lleva una lista de vigilancia

La visita de alguien que está en la lista queda retenida hasta que la revise un administrador.

1. Abre **$t(security.title)**, luego **$t(security.watchlist.title)**, y elige **$t(security.watchlist.add)**.
2. Escribe el nombre y el **$t(security.entry.reason)**, que solo ven los administradores.
3. Añade un correo o un número de documento para retener su visita con cualquier nombre, y elige **$t(common.save)**.

También se comprueban las visitas que ya están abiertas. No importan los acentos ni el orden de las palabras.

## Revisar una visita retenida

Se avisa a los administradores. Recepción solo ve **$t(common.visit.held)**, y al anfitrión no se le dice nada. Abre la visita en **$t(security.title)**, compárala con la ficha de la lista y elige:

- **$t(security.clear.action)**: la visita sigue con normalidad.
- **$t(security.refuse.action)**: no se puede registrar su entrada. Quien ya esté dentro sigue en la lista de seguridad hasta que se registre su salida. No se puede deshacer.

Quitar a alguien de la lista no libera sus visitas retenidas. Revisa cada una.`,

  audit: `# Consulta quién hizo qué

La auditoría anota los inicios de sesión, los cambios de personal, ubicaciones, formularios y lista de vigilancia, y cada revisión, exportación, eliminación y número de documento mostrado.

1. Abre **$t(security.title)** y luego **$t(security.audit.title)**.
2. Filtra por actividad y por fechas.
3. Elige **$t(ledger.export.title)** para guardar esas anotaciones en un archivo. En un teléfono es la flecha de descarga, arriba.

Las anotaciones no se pueden cambiar ni borrar desde la aplicación.

## Ver un número de documento completo

Una visita solo muestra sus cuatro últimos caracteres. Elige el ojo que hay al lado y escribe tu contraseña. El número se ve durante 30 segundos, y la consulta queda anotada en la auditoría.`,

  retention: `# Borra datos personales

Los datos de los visitantes se guardan hasta que fijes un plazo de conservación. Cada ubicación tiene el suyo.

1. Abre **$t(security.title)**, luego **$t(security.retention.title)**, y elige la ubicación.
2. Activa **$t(security.retention.switch)** y rellena **$t(security.retention.days)**.
3. Mira a cuántas visitas afecta ahora y guarda. No se puede deshacer.

Pasados esos días, una visita terminada pierde los datos del visitante, el motivo y las respuestas. Conserva el anfitrión, el estado y las horas, así que tus cifras no cambian.

## Si alguien pide sus datos

1. Abre **$t(security.title)** y luego **$t(security.person.title)**.
2. Busca por nombre, o por un correo o un teléfono completos.
3. Marca las visitas que sean suyas y elige **$t(ledger.export.title)** o **$t(security.erase.action)**.`,
};
