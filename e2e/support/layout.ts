/** Runs in the page. Lists controls that are too small or out of reach, and text that is cut off or split. */
export function layoutFaults() {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body
  const shown = element => element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
  const nameOf = element => (element.ariaLabel ?? element.textContent).slice(0, 50)
  const ancestors = element =>
    element && element !== document.body ? [element, ...ancestors(element.parentElement)] : []
  const scrollsSideways = element => /auto|scroll/.test(getComputedStyle(element).overflowX)
  const faults = []

  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const holder = walker.currentNode.parentElement
    const chain = ancestors(holder)
    // A card's preview of a long note ends in an ellipsis on purpose.
    const { webkitLineClamp, textOverflow } = getComputedStyle(holder)
    if (shown(holder) && !chain.some(scrollsSideways) && webkitLineClamp === 'none' && textOverflow !== 'ellipsis') {
      const range = new Range()
      range.selectNode(walker.currentNode)
      const text = range.getBoundingClientRect()
      const scroller = chain.findIndex(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
      const spills = element => {
        const box = element.getBoundingClientRect()
        return box.width > 0 && (text.right > box.right + 9 || text.bottom > box.bottom + 4 || text.top < box.top - 4)
      }
      const floats = chain.some(element => getComputedStyle(element).pointerEvents === 'none' && element.ariaHidden)
      if (
        text.left < 0 ||
        text.right > innerWidth ||
        (!floats && chain.slice(0, scroller < 0 ? 3 : scroller).some(spills))
      ) {
        faults.push(`Cut off: ${nameOf(holder)}`)
      }
      const broken = [...walker.currentNode.data.matchAll(/\w{4,}/g)].filter(({ 0: word, index }) => {
        range.setStart(walker.currentNode, index)
        range.setEnd(walker.currentNode, index + word.length)
        return [...range.getClientRects()].filter(({ width }) => width > 0).length > 1
      })
      faults.push(...broken.map(([word]) => `Split across lines: ${word}`))
    }
  }

  const controls =
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider], [role=link]'
  for (const control of [...front.querySelectorAll(controls)].filter(shown)) {
    const reachedAt = block => {
      control.scrollIntoView({ block, inline: 'nearest' })
      const { left, right, top, bottom } = control.getBoundingClientRect()
      return control.contains(document.elementFromPoint((left + right) / 2, Math.min((top + bottom) / 2, top + 40)))
    }
    if (control.offsetWidth < 48 || control.offsetHeight < 48) {
      faults.push(`Under 48 points: ${nameOf(control)}`)
    }
    if (control.ariaDisabled !== 'true' && !['center', 'start', 'end'].some(reachedAt)) {
      faults.push(`Out of reach: ${nameOf(control)}`)
    }
  }
  return faults
}
