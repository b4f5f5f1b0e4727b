import type { Translation } from '../catalogue'

export const photos: Translation<'photos'> = {
  photoRecords: 'listas de fotos',
  photo: 'Foto',
  addPhoto: 'Añadir foto',
  takePhoto: 'Tomar una foto',
  fromLibrary: 'Elegir de la galería',
  photoLimit: 'Hasta {{limit}} fotos',
  enlargePhoto: 'Ampliar la foto {{number}}',
  removePhoto: 'Quitar la foto {{number}}',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  'cannotUse.camera': 'Fernway no puede usar la cámara',
  'cannotUse.library': 'Fernway no puede usar la galería',
  'allow.camera': 'Para permitirlo, dé a Fernway permiso para la cámara en los ajustes del teléfono.',
  'allow.library': 'Para permitirlo, dé a Fernway permiso para las fotos en los ajustes del teléfono.',
  photoUnavailable: 'No está disponible en este momento.',
  notAPhoto: 'Ese archivo no se pudo leer como foto. Pruebe con otro.',
  photoNotAdded: 'No se añadió la foto.',
}
