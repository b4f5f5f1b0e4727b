import * as z from 'zod'

export const PASSPHRASE_LENGTH = 12

/** Some zip tools refuse a longer one. */
const MOST_BYTES = 99

/** Keyboards add a space after a word, and spell an accented letter in two ways. Neither may lock a backup. */
export function cleanPassphrase(typed: string): string {
  return typed.normalize('NFC').trim()
}

export function passphraseRules(first: string) {
  return z.object({
    passphrase: z
      .string()
      .transform(cleanPassphrase)
      .refine(text => [...text].length >= PASSPHRASE_LENGTH, `Use at least ${PASSPHRASE_LENGTH} characters.`)
      .refine(text => new TextEncoder().encode(text).length <= MOST_BYTES, 'That is too long. Use fewer words.'),
    again: z.string().refine(text => cleanPassphrase(text) === cleanPassphrase(first), 'The two passphrases differ.'),
  })
}
