import * as z from 'zod'
import { dayOf } from './days'
import { plainDigits, readNumber } from './numbers'
import { dialUrlOf } from './phoneNumber'

export const PHONE_LIMIT = 40

const limitedText = (limit: number) =>
  z
    .string()
    .trim()
    .max(limit, { error: ({ input }) => `Use at most ${limit} characters. This has ${[...String(input)].length}.` })

const optionalText = (limit: number) => limitedText(limit).transform(text => text || undefined)

/** A field with a reader of its own, which gives the value or names the problem. */
function read<T>(reader: (text: string) => { value?: T; problem?: string }) {
  return z.unknown().transform((input, context) => {
    const { value, problem } = reader(String(input))
    if (problem) {
      context.addIssue({ code: 'custom', message: problem })
    }
    return value as T
  })
}

const number = (whenEmpty: string) => read<number>(text => (text.trim() ? readNumber(text) : { problem: whenEmpty }))

const optionalDay = z.string().optional()

/** Building blocks of form schemas: from text as people type it to a clean value or a message. */
export const typed = {
  text: (limit: number, whenEmpty: string) => limitedText(limit).min(1, whenEmpty),
  optionalText,
  read,

  /** A field that is not checked, and gives nothing, while the form hides it. */
  when: <T>(shown: boolean, schema: z.ZodType<T>): z.ZodType<T | undefined> =>
    shown ? schema : z.unknown().transform(() => undefined),

  number,

  positiveNumber: (most: number, whenEmpty: string) =>
    number(whenEmpty).pipe(
      z.number('That number is too large.').positive('Enter a number above 0.').max(most, 'That number is too large.'),
    ),

  wholeNumber: (least: number, most: number) => {
    const message = `Enter a whole number from ${least} to ${most}.`
    return z
      .string()
      .overwrite(plainDigits)
      .regex(/^\d+$/, message)
      .transform(Number)
      .pipe(z.number(message).min(least, message).max(most, message))
  },
  pastInstant: (now: number) =>
    z.string().refine(instant => Date.parse(instant) <= now, 'This cannot be in the future. Check the date and time.'),

  optionalPastDay: (now: number) =>
    optionalDay.refine(day => !day || day <= dayOf(now), 'This cannot be in the future.'),

  optionalDayFrom: (first: string | undefined, message: string) =>
    optionalDay.refine(day => !day || !first || day >= first, message),

  optionalPhone: optionalText(PHONE_LIMIT).refine(
    phone => !phone || dialUrlOf(phone),
    'Enter one phone number in digits. For an extension, add “ext. 12”.',
  ),
}
