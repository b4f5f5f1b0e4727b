import { createSwitches, SWITCH_POSITIONS, type Switches } from '../standIns/switches'

export interface PreviewOptions {
  switches: Switches
  /** An address for the real guide client, in place of the stand-in. */
  guidesUrl?: string
  /** The same for Spanish guides. Without it there are none. */
  guidesEsUrl?: string
  sample?: string
  textScale: number
}

export function readOptions(search: string): PreviewOptions {
  const query = new URLSearchParams(search)
  const switches = createSwitches()
  for (const [name, positions] of Object.entries<readonly string[]>(SWITCH_POSITIONS)) {
    const position = query.get(name)
    if (position && positions.includes(position)) {
      switches.setState({ [name]: position })
    }
  }
  const guides = query.get('guides') ?? ''
  return {
    switches,
    guidesUrl: /^https?:/.test(guides) ? guides : undefined,
    guidesEsUrl: query.get('guidesEs') ?? undefined,
    sample: query.get('sample') ?? undefined,
    textScale: (Number(query.get('text')) || 100) / 100,
  }
}
