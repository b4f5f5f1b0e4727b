import * as z from 'zod'
import { t } from '@/shared/i18n'
import { dayOf } from './days'
import { plainDigits } from './digits'
import { readNumber } from './numbers'
import { dialUrlOf } from './phoneNumber'
import { stampAt, type Stamp } from './stamps'

export const PHONE_LIMIT = 80

const limitedText = (limit: number) =>
  z
    .string()
    .trim()
    .max(limit, { error: ({ input }) => t('input.tooLong', { limit, length: [...String(input)].length }) })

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
    number(whenEmpty).pipe(z.number(t('input.tooLarge')).positive(t('input.aboveZero')).max(most, t('input.tooLarge'))),

  wholeNumber: (least: number, most: number) => {
    const message = t('input.wholeNumber', { least, most })
    return z
      .string()
      .overwrite(plainDigits)
      .regex(/^\d+$/, message)
      .transform(Number)
      .pipe(z.number(message).min(least, message).max(most, message))
  },

  pastInstant: (now: number) => z.string().refine(instant => Date.parse(instant) <= now, t('input.futureTime')),

  /** A time that the user never touched means the moment of saving. */
  pastStamp: (now: number) =>
    z
      .custom<Stamp>()
      .optional()
      .transform(stamp => stamp ?? stampAt(now))
      .refine(({ at }) => Date.parse(at) <= now, t('input.futureTime')),

  optionalPastDay: (now: number) => optionalDay.refine(day => !day || day <= dayOf(now), t('input.futureDay')),

  optionalDayFrom: (first: string | undefined, message: string) =>
    optionalDay.refine(day => !day || !first || day >= first, message),

  optionalPhone: () => optionalText(PHONE_LIMIT).refine(phone => !phone || dialUrlOf(phone), t('input.phone')),
}
