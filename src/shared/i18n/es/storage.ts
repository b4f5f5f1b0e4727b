import type { Translation } from '../catalogue'

export const storage: Translation<'storage'> = {
  migratingTitle: 'Actualizando sus registros',
  migratingMessage:
    'Esto ocurre una sola vez tras una actualización. Sus registros siguen a salvo aunque se cierre la aplicación.',
  migrationWaits:
    'No se guardó. No se pudieron leer algunos registros anteriores, así que la actualización no ha terminado. Primero toque Detalles en el aviso.',
  kindIsNewer:
    'No se guardó. Una versión más reciente de Fernway guardó estos datos: {{records}}. Actualice la aplicación.',
  kindIsUnreadable:
    'No se guardó. No se pudieron leer estos datos y podrían perderse: {{records}}. Inténtelo de nuevo.',
  percentDone: '{{percent}} % completado',
  keepOpen: 'Mantenga Fernway abierta hasta que termine.',
  records: 'registros',
  latestChanges: 'últimos cambios',
  notSaved: 'No se guardó.',
  'reason.full': 'El almacenamiento del teléfono está lleno. Libere espacio e inténtelo de nuevo.',
  'reason.failing':
    'El almacenamiento del teléfono dio un error. Inténtelo de nuevo y, si se repite, reinicie el teléfono.',
  tryAgain: 'Inténtelo de nuevo.',
  allUnreadable: 'No se guardó. No se pudieron leer sus registros, y guardar ahora podría borrarlos.',
  nothingChanged: 'No se cambió nada, porque no se pudieron leer algunos datos: {{records}}.',
  nothingDeleted: 'No se eliminó nada, porque no se pudieron leer algunos datos: {{records}}.',
  parentIsGone: 'No se guardó, porque pertenece a algo que ya se eliminó.',
  damageLine: 'No se pudieron leer algunos datos: {{records}}.',
  damageTitle: 'No se pudieron leer algunos datos: {{records}}',
  details: 'Detalles',
  whyDamaged:
    'La parte dañada sigue tal cual en el teléfono, y todo lo demás está aquí. Apártela para seguir sin ella. No se elimina nada.',
  whyUnreadable:
    'El teléfono no dio acceso a ellos. Fernway no guarda nada encima. Reiniciar el teléfono puede ayudar.',
  whyOutdated: 'Todavía no se han podido actualizar. Fernway no guarda nada encima.',
  whyNewer: 'Los guardó una versión más reciente de Fernway. Actualice la aplicación para verlos.',
  whyMissing:
    'El almacenamiento del teléfono apareció vacío, aunque Fernway ya se usaba aquí. Fernway no guarda nada hasta que usted decida qué hacer, y no elimina ninguna foto.',
  stillUnreadable: 'Todavía no se pueden leer. No se cambió nada.',
  allBack: 'Todos sus registros están de vuelta',
  setAside: 'Apartar',
  wasSetAside: 'Se apartó la parte dañada',
  startAgain: 'Empezar de nuevo sin ellos',
  calendarGone: 'Ese calendario está oculto o ya no admite cambios. Elija otro en Ajustes.',
}
