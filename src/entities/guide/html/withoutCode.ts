/** HTML without its comments, scripts and styles. One that never ends is left for the sanitiser. */
export function withoutCode(html: string): string {
  const openings = /<!--|<(script|style|template|head)(?=[\s>])/gi
  // Looking again for an ending that is not there would read the rest of the text once for each opening.
  const endless = new Set<string | undefined>()
  let kept = ''
  let from = 0
  for (let opening = openings.exec(html); opening; opening = openings.exec(html)) {
    const name = opening[1]?.toLowerCase()
    if (!endless.has(name)) {
      const ending = new RegExp(name ? `</${name}\\s*>` : '-->', 'gi')
      ending.lastIndex = opening.index
      if (ending.test(html)) {
        kept += html.slice(from, opening.index)
        from = openings.lastIndex = ending.lastIndex
      } else {
        endless.add(name)
      }
    }
  }
  return kept + html.slice(from)
}
