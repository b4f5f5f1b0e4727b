import type { Translation } from '../catalogue'

export const erase: Translation<'erase'> = {
  title: 'Eliminar todos mis datos',
  warningTitle: 'Esto no se puede deshacer',
  warningMessage:
    'Elimina todo lo que usted anotó: preguntas, medicinas, dosis, fotos, síntomas, resultados, médicos, citas, consultas y su plan de atención. También se quitan los recordatorios y eventos de calendario de Fernway.',
  whatStays:
    'Se conservan las guías, el idioma y el bloqueo. No se tocan las copias ni los documentos que guardó en otro lugar.',
  word: 'ELIMINAR',
  wordLabel: 'Escriba ELIMINAR',
  wordNeeded: 'Escriba la palabra ELIMINAR para continuar.',
  working: 'Eliminando sus datos',
  done: 'Se eliminaron sus datos',
  doneButEvents: 'Se eliminaron sus registros de Fernway',
  failed: 'No se pudo eliminar todo.',
  eventsTitle: 'Pueden quedar eventos en su calendario',
  eventsMessage:
    'Fernway no pudo quitarlos al eliminar sus datos y ya no puede encontrarlos. En su aplicación de calendario, busque «fernway» y elimine lo que aparezca.',
  eventsChecked: 'Ya revisé mi calendario',
}
