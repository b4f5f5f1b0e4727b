const DIGIT = /\p{Nd}/u

/** Unicode lays out every script's digits in runs of ten, from 0 to 9. */
function valueOf(digit: string): number {
  const code = digit.codePointAt(0) ?? 0
  let before = 0
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) {
    before++
  }
  return before % 10
}

/** Mends any script's digits, wide punctuation and odd spaces. Normalising all of it would turn 5² into 52. */
export function plainDigits(typed: string): string {
  return (
    typed
      // Copied text carries invisible direction marks.
      .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[\s\uff01-\uff5e]/g, character => character.normalize('NFKC'))
      .replace(/(?!\d)\p{Nd}/gu, digit => String(valueOf(digit)))
      .trim()
  )
}
