import type { Topic } from './topics'
import type { Place } from './volume'

const CREDIT = { inHeading: 0.8, inTitle: 0.7, scattered: 0.6, together: 0.6, near: 0.3 }
const NEAR_CHARACTERS = 40
const HEADING_BOOST = 0.3
/** Someone in treatment who looks up a symptom wants help with it, not the cancers of which it is a sign. */
const WORTH = { side_effects: 1.2, living: 1.2, cost: 1.2, treatment: 1.1, overview: 1, signs: 0.6 }

export const isAboutSigns = (stems: string) =>
  stems.includes(' sign ') || stems.includes(' symptom ') || stems.includes(' sintom ')

/** Nearly every topic has one wording, and this runs thousands of times a keystroke. */
function lineIn(stems: string, { wordings }: Topic): string | undefined {
  if (wordings.length > 1) {
    return wordings.find(({ line }) => stems.includes(line))?.line
  }
  const line = wordings[0]?.line
  return line && stems.includes(line) ? line : undefined
}

/** The `stemLine` of a passage, of its heading, and of its guide's title. */
interface Lines {
  text: string
  heading: string
  title: string
}

function creditWhenAbsent(topic: Topic, { text, heading, title }: Lines): number {
  if (lineIn(heading, topic)) {
    return CREDIT.inHeading
  }
  if (title && lineIn(title, topic)) {
    return CREDIT.inTitle
  }
  return topic.typedPhrase?.every(stem => text.includes(` ${stem} `)) ? CREDIT.scattered : 0
}

/** The weight of the topics that a passage holds, with more for those that stand together, and where the weightiest is. */
export function weigh(lines: Lines, topics: Topic[]): { held: number; at: number } {
  const { text } = lines
  let held = 0
  let at = -1
  let heaviest = 0
  let before: { start: number; end: number; weight: number } | undefined
  topics.forEach(topic => {
    const { weight } = topic
    const line = lineIn(text, topic)
    if (!line) {
      held += weight * creditWhenAbsent(topic, lines)
      return
    }
    const following = before ? text.indexOf(line, before.start - NEAR_CHARACTERS) : -1
    const start = following < 0 ? text.indexOf(line) : following
    const end = start + line.length - 1
    const gap = before ? Math.max(start - before.end, before.start - end) : Infinity
    if (before && gap <= NEAR_CHARACTERS) {
      held += Math.min(weight, before.weight) * (gap === 0 ? CREDIT.together : CREDIT.near)
    }
    if (weight > heaviest) {
      at = start
      heaviest = weight
    }
    held += weight
    before = { start, end, weight }
  })
  return { held, at }
}

/** How much more a passage is worth reading for where it stands. */
export function worthOf({ section, stems }: Place, topics: Topic[], query: { weight: number; asksForSigns: boolean }) {
  const inHeading = topics.reduce((sum, topic) => (lineIn(stems, topic) ? sum + topic.weight : sum), 0)
  const kind = section === 'overview' && !query.asksForSigns && isAboutSigns(stems) ? 'signs' : section
  return WORTH[kind] * (1 + (HEADING_BOOST * inHeading) / query.weight)
}
