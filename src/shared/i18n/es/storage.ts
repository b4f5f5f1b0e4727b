import type { Translation } from '../catalogue'

export const storage: Translation<'storage'> = {
  migratingTitle: 'Actualizando sus registros',
  migratingMessage:
    'Esto ocurre una sola vez tras una actualización. Sus registros siguen a salvo aunque se cierre la aplicación.',
  migrating: 'Actualizando…',
  migrationWaits:
    'No se guardó. No se pudieron leer algunos registros anteriores, así que la actualización no ha terminado. Primero toque Detalles en el aviso.',
  kindIsNewer:
    'No se guardó. Una versión más reciente de Fernway guardó estos datos: {{records}}. Actualice la aplicación.',
  kindIsUnreadable:
    'No se guardó. No se pudieron leer estos datos y podrían perderse: {{records}}. Inténtelo de nuevo.',
}
