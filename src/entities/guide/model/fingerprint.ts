// Their product is still an exact number.
const BASE = 65_599
const MODULUS = 68_719_476_731

/** A short name that changes when the text does. */
export function fingerprintOf(text: string): string {
  let sum = 0
  for (let at = 0; at < text.length; at += 1) {
    sum = (sum * BASE + text.charCodeAt(at)) % MODULUS
  }
  return sum.toString(36)
}
