import * as z from 'zod'
import { t } from '@/shared/i18n'

export const PASSPHRASE_LENGTH = 12

/** Some zip tools refuse a longer one. */
const MOST_BYTES = 99

const asFormatOneTookIt = (typed: string) => typed.normalize('NFC').trim()

/** Keyboards add a space after a word, spell accents in two ways, and curl quotes and dashes. None may lock a backup. */
export function cleanPassphrase(typed: string): string {
  return asFormatOneTookIt(typed)
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replaceAll('—', '--')
    .replaceAll('–', '-')
}

/** Format 1 locked a file with quotes and dashes as the keyboard gave them, so each way of typing them is tried. */
export function spellingsOf(typed: string): string[] {
  const plain = cleanPassphrase(typed)
  const curled = (open: string, close: string) =>
    plain
      .replace(/(^|[\s(])'/g, '$1‘')
      .replaceAll("'", '’')
      .replace(/(^|[\s(])"/g, `$1${open}`)
      .replaceAll('"', close)
  const quoted = [plain, curled('“', '”'), curled('«', '»')]
  return [...new Set([plain, asFormatOneTookIt(typed), ...quoted, ...quoted.map(text => text.replaceAll('--', '—'))])]
}

export function passphraseRules(first: string) {
  return z.object({
    passphrase: z
      .string()
      .transform(cleanPassphrase)
      .refine(text => [...text].length >= PASSPHRASE_LENGTH, t('backup.passphraseShort', { least: PASSPHRASE_LENGTH }))
      .refine(text => new TextEncoder().encode(text).length <= MOST_BYTES, t('backup.passphraseLong')),
    again: z.string().refine(text => cleanPassphrase(text) === cleanPassphrase(first), t('backup.passphrasesDiffer')),
  })
}
