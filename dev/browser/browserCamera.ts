import type { Camera } from '../standIns/photos'
import { chooseFiles } from './files'

/** The file chooser in place of a camera, with real resizing. */
export const browserCamera: Camera = {
  choose: multiple => chooseFiles({ accept: 'image/*', multiple }),
  async measure(file) {
    const { width, height } = await createImageBitmap(file)
    return { width, height }
  },
  async encode(file, { resize, quality }) {
    const size = resize && ('width' in resize ? { resizeWidth: resize.width } : { resizeHeight: resize.height })
    const bitmap = await createImageBitmap(file, { ...size, resizeQuality: 'high' })
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height)
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0)
    return canvas.convertToBlob({ type: 'image/jpeg', quality })
  },
  addressOf: file => URL.createObjectURL(file),
}
