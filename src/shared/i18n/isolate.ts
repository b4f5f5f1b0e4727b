const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\ufb1d-\ufdff\ufe70-\ufefc]/

const ISOLATED = /\u2068[^\u2068\u2069]*\u2069/g

/** Keeps right-to-left text from reordering the words and numbers around it. */
export function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text.replace(ISOLATED, '')) ? text.replace(/.+/g, '\u2068$&\u2069') : text
}

/** A line of ours keeps our direction, even when it starts with the user's right-to-left words. */
export function leftToRight(text: string): string {
  return text.includes('\u2068') ? text.replace(/^/gm, '\u200e') : text
}
