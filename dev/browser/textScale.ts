/** Enlarges text as a phone's setting would, by rewriting the sizes in react-native-web's style sheet. */
export function scaleText(scale: number) {
  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet
  if (scale === 1 || !sheet) {
    return
  }
  const scaled = new WeakSet<CSSRule>()
  const scaleNewRules = () => {
    for (const rule of sheet.cssRules) {
      if (rule instanceof CSSStyleRule && !scaled.has(rule)) {
        scaled.add(rule)
        for (const size of (['fontSize', 'lineHeight'] as const).filter(name => rule.style[name].endsWith('px'))) {
          rule.style[size] = `${parseFloat(rule.style[size]) * scale}px`
        }
      }
    }
  }
  new MutationObserver(scaleNewRules).observe(document.body, { childList: true, subtree: true })
}
