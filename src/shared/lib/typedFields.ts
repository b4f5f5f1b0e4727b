import * as z from 'zod'
import { readNumber } from './numbers'
import { dialUrlOf } from './phoneNumber'

export const PHONE_LIMIT = 40

const limitedText = (limit: number) =>
  z
    .string()
    .trim()
    .max(limit, { error: ({ input }) => `Use at most ${limit} characters. This has ${[...String(input)].length}.` })

const optionalText = (limit: number) => limitedText(limit).transform(text => text || undefined)

/** Building blocks of form schemas: from text as people type it to a clean value or a message. */
export const typed = {
  text: (limit: number, whenEmpty: string) => limitedText(limit).min(1, whenEmpty),
  optionalText,
  number: (whenEmpty: string) =>
    z.string().transform((text, context) => {
      const reading = text.trim() ? readNumber(text) : { problem: whenEmpty }
      if ('problem' in reading) {
        context.addIssue({ code: 'custom', message: reading.problem })
        return z.NEVER
      }
      return reading.value
    }),
  wholeNumber: (least: number, most: number) => {
    const message = `Enter a whole number from ${least} to ${most}.`
    return z
      .string()
      .normalize('NFKC')
      .trim()
      .regex(/^\d+$/, message)
      .transform(Number)
      .pipe(z.number(message).min(least, message).max(most, message))
  },
  optionalPhone: optionalText(PHONE_LIMIT).refine(
    phone => !phone || dialUrlOf(phone),
    'Enter one phone number in digits. For an extension, add “ext. 12”.',
  ),
}
