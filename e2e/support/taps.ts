/**
 * Runs in the page. Follows every real tap with a second one 200 ms later, on whatever is then under the finger.
 * A cover holds the test's next tap back meanwhile.
 */
export function tapEverythingTwice() {
  window.secondTaps = 0
  const tapAt = ({ clientX, clientY }) => {
    const target = document.elementFromPoint(clientX + 6, clientY - 4)
    for (const type of ['mousedown', 'mouseup', 'click']) {
      const buttons = Number(type === 'mousedown')
      target?.dispatchEvent(
        new MouseEvent(type, { bubbles: true, cancelable: true, clientX: clientX + 6, clientY: clientY - 4, buttons }),
      )
    }
    window.secondTaps++
  }
  const follow = event => {
    if (event.isTrusted) {
      const cover = document.documentElement.appendChild(document.createElement('div'))
      Object.assign(cover, { id: 'between-taps', style: 'position: fixed; inset: 0; z-index: 99999' })
      setTimeout(() => {
        cover.remove()
        tapAt(event)
      }, 200)
    }
  }
  addEventListener('click', follow, true)
}

/** The taps that some steps take. Putting the cursor in a field is one, unless it is there already. */
export async function countTaps(app, steps) {
  const { fill } = app
  await app.page.evaluate(() => {
    window.taps = 0
    window.countTap ??= () => window.taps++
    addEventListener('click', window.countTap, true)
  })
  app.fill = async (label, text) => {
    const field = app.field(label).last()
    if (!(await field.evaluate(input => input === document.activeElement))) {
      await field.click()
    }
    await field.fill(text)
  }
  await steps()
  app.fill = fill
  return app.page.evaluate(() => window.taps)
}
