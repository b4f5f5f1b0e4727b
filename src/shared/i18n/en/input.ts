export const input = {
  tooLong: 'Use at most {{limit}} characters. This has {{length}}.',
  notANumber: 'Enter just a number, such as 2 or {{half}}.',
  whichNumber: 'Do you mean {{whole}} or {{decimal}}?',
  aboveZero: 'Enter a number above 0.',
  tooLarge: 'That number is too large.',
  wholeNumber: 'Enter a whole number from {{least}} to {{most}}.',
  futureTime: 'This cannot be in the future. Check the date and time.',
  futureDay: 'This cannot be in the future.',
  phone: 'Enter one phone number in digits. For an extension, add “ext. 12”. Put anything else in brackets.',
} as const
