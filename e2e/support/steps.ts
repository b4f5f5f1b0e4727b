import { expect } from './test'

/** A JPEG drawn in the page, as large as a phone camera's. */
export async function photoFile(app, width = 4032, height = 3024) {
  const dataUrl = await app.page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size)
      Object.assign(canvas.getContext('2d'), { fillStyle: 'teal' }).fillRect(0, 0, size.width / 2, size.height)
      return canvas.toDataURL('image/jpeg')
    },
    { width, height },
  )
  return { name: 'label.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') }
}

export async function takePhoto(app, file) {
  await app.tap('Add photo')
  await app.upload('Take a photo', file)
}

export function storedPhotos(app) {
  return app.page.evaluate(async () => {
    const { photos } = window.fernway.shelves
    const describe = async path => {
      const file = await photos.get(path)
      const { width, height } = await createImageBitmap(file)
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer())).join()
      return { path, type: file.type, size: `${width}×${height}`, digest }
    }
    return Promise.all((await photos.keys()).map(describe))
  })
}

/** Saves the form in front, and waits for it to close. */
export async function save(app) {
  await app.tap('Save')
  await expect(app.button('Save')).toBeHidden()
}

export async function beginQuestion(app, text) {
  await app.tab('Questions')
  await app.tap('Add question')
  await app.fill('Question', text)
}

export async function link(app, field, name) {
  await app.tap(field)
  await app.page.getByRole('dialog').getByRole('checkbox', { name }).click()
  await app.tap('Done')
}

export async function beginMedication(app, name, dose = '10') {
  await app.tab('Medications')
  await app.tap('Add medication')
  await app.fill('Name', name)
  await app.fill('Dose', dose)
}

export async function openMedication(app, name) {
  await app.tab('Medications')
  // On a small screen, the day's doses push the medications too far down to be drawn.
  if (app.page.viewportSize().height < 600 && app.options.sample) {
    await app.tap('Full list')
  }
  await app.openCard('medication', name)
}

export async function addToCalendar(app) {
  await app.tap('Add to calendar')
  await app.tap('Add')
  await app.see(/^In your calendar/)
}

export async function addSymptom(app, name, { severity = 5, day } = {}) {
  await app.tab('Symptoms')
  await app.tap('Add symptom')
  await app.fill('Name', name)
  for (let step = 0; step < Math.abs(severity - 5); step++) {
    await app.tap(severity > 5 ? 'Raise severity' : 'Lower severity')
  }
  await (day && app.pickDate('Date', day))
  await save(app)
}

export async function deleteAll(app, outcome = 'Your data was deleted') {
  await app.tap('Settings')
  await app.tap('Delete all my data')
  await app.fill('Type DELETE to confirm', 'delete ')
  await app.tap('Delete all my data')
  await app.see(outcome)
}

export async function seeEmptyTabs(app) {
  const prompts = {
    Questions: 'Write down a question for your doctor',
    Medications: 'Keep your medications in one list',
    Symptoms: 'Note a symptom to see how it changes',
    Doctors: 'Add the doctors on your care team',
  }
  for (const [tab, prompt] of Object.entries(prompts)) {
    await app.tab(tab)
    await app.see(prompt)
    await expect(app.button(`Add ${tab.toLowerCase().slice(0, -1)}`)).toBeVisible()
  }
}
