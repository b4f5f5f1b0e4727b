import type { Translation } from '../catalogue'

export const input: Translation<'input'> = {
  tooLong: 'Use {{limit}} caracteres como máximo. Este texto tiene {{length}}.',
  notANumber: 'Escriba solo un número, como 2 o {{half}}.',
  whichNumber: '¿Quiere decir {{whole}} o {{decimal}}?',
  aboveZero: 'Escriba un número mayor que 0.',
  tooLarge: 'Ese número es demasiado grande.',
  wholeNumber: 'Escriba un número entero de {{least}} a {{most}}.',
  futureTime: 'No puede ser en el futuro. Revise la fecha y la hora.',
  futureDay: 'No puede ser en el futuro.',
  phone:
    'Escriba un solo número de teléfono, en cifras. Para una extensión, añada “ext. 12”. Ponga lo demás entre paréntesis.',
}
