import type { Translation } from '../catalogue'

export const lock: Translation<'lock'> = {
  title: 'Bloqueo',
  on: 'Activado',
  off: 'Desactivado',
  heroTitle: 'Solo para usted',
  heroMessage: 'Fernway se abre con el rostro, la huella o el código de su teléfono. No hay nada nuevo que recordar.',
  switch: 'Bloquear Fernway',
  switchHint: 'Se bloquea al abrirse y tras un minuto fuera. Aun así se puede llamar a su equipo médico.',
  cardSwitch: 'Mostrar la tarjeta de emergencia con el bloqueo',
  cardSwitchHint: 'Quien tenga su teléfono podrá leerla, con su diagnóstico y sus medicinas.',
  limits:
    'Quien sepa el código de su teléfono puede abrir Fernway. El bloqueo no oculta los recordatorios ni los eventos del calendario.',
  noScreenLock: 'Este teléfono no tiene bloqueo de pantalla',
  noScreenLockMessage: 'Fernway no puede bloquearse hasta que usted cree un código en los ajustes del teléfono.',
  needsScreenLock: 'Primero cree un código en los ajustes del teléfono.',
  notChanged: 'El teléfono no confirmó que es usted, así que no se cambió nada.',
  promptOn: 'Activar el bloqueo',
  promptOff: 'Desactivar el bloqueo',
  promptUnlock: 'Desbloquear Fernway',
  lockedTitle: 'Fernway está bloqueada',
  lockedMessage: 'Use su rostro, su huella o su código.',
  unlock: 'Desbloquear',
  stillLocked: 'Sigue bloqueada',
  stillLockedMessage: 'El teléfono no confirmó que es usted. Inténtelo de nuevo o use su código.',
}
