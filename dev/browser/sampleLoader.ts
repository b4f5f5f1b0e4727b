import { loadSample } from '../samples'
import { SAMPLE_PHOTOS } from '../samples/medications'
import type { BrowserDevice } from './createBrowserDevice'

const LOADED_KEY = 'sample-loaded'

function drawBottle(label: string): Promise<Blob> {
  const canvas = new OffscreenCanvas(900, 900)
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D
  const shapes: [color: string, x: number, y: number, width: number, height: number, radius: number][] = [
    ['#DDD5C7', 0, 0, 900, 900, 0],
    ['#B9691E', 230, 220, 440, 610, 44],
    ['#FAFAF7', 205, 90, 490, 150, 26],
    ['#FFFFFF', 230, 360, 440, 320, 0],
    ['#307B41', 230, 360, 440, 56, 0],
  ]
  for (const [color, ...outline] of shapes) {
    pen.fillStyle = color
    pen.beginPath()
    pen.roundRect(...outline)
    pen.fill()
  }
  Object.assign(pen, { fillStyle: '#1A1A1A', textAlign: 'center', font: '700 60px Roboto' })
  pen.fillText(label, 450, 530)
  pen.font = '40px Roboto'
  pen.fillText('Sample label', 450, 605)
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 })
}

export async function addSample(device: BrowserDevice, name: string) {
  // A storage switch is for trying the app, so it waits until the sample is in.
  const { storage } = device.switches.getState()
  device.switches.setState({ storage: 'working' })
  if (await loadSample(device, name, Number(new URLSearchParams(location.search).get('seed') ?? 1))) {
    for (const [path, label] of Object.entries(SAMPLE_PHOTOS)) {
      await device.shelves.photos.set(path, await drawBottle(label))
    }
  }
  device.switches.setState({ storage })
}

/** A reload is a restart, so `?sample=` must not bring back what the user has since deleted. */
export async function addSampleOnce(device: BrowserDevice, name: string) {
  if (!localStorage.getItem(LOADED_KEY)) {
    await addSample(device, name)
    localStorage.setItem(LOADED_KEY, name)
  }
}

export async function reinstall({ shelves }: BrowserDevice) {
  localStorage.removeItem(LOADED_KEY)
  for (const shelf of Object.values(shelves)) {
    await Promise.all((await shelf.keys()).map(key => shelf.delete(key)))
  }
}
