const NUMBER_AND_EXTENSION = /^(\(?\+?[\d\s().\-‐-―/]+?)(?:[\s,;]*(?:extension|ext|x|#|,|;)[\s.:=]*(\d+))?$/i

/** The `tel:` address for a number as people write it, or nothing when it is not one number. */
export function dialUrlOf(written: string): string | undefined {
  // Numbers copied from a contact card carry invisible direction marks.
  const text = written
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim()
  const [, main = '', extension] = NUMBER_AND_EXTENSION.exec(text) ?? []
  // In "+44 (0)20" the zero is dialled only without the country code.
  const parts = (main.includes('+') ? main.replace('(0)', '') : main).replace(/[^\d+/]/g, '')
  const number = parts.replaceAll('/', '')
  // A slash may follow an area code. After a whole number it starts a second one.
  if (!/^\+?\d{3,17}$/.test(number) || /\d{7}\//.test(parts)) {
    return undefined
  }
  return extension ? `tel:${number},${extension}` : `tel:${number}`
}
