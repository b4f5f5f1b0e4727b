import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'
import { Platform } from 'react-native'
import FileSystem from 'react-native-fs'
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker'
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions'
import type { PhotoEncoding, PhotoPort, PickOutcome } from '@/shared/device'
import { addressOf, discard, discardTemporary, pathOf } from './files'
import { failedWrite, namingFullDisk } from './nativeErrors'
import { listPrivate, moveToPrivate, privatePath } from './privateFolder'

// Found by name, because Android's picker makes a second copy of each photo and reports only one.
const LEFTOVERS = [/^rn_image_picker_lib_temp_/, /^[\dA-F-]{36}\.\w+$/, /^ImageManipulator$/]

function outcomeOf({ didCancel, errorCode, assets = [] }: ImagePickerResponse, limit: number): PickOutcome {
  if (errorCode === 'camera_unavailable') {
    return 'unavailable'
  }
  if (errorCode) {
    throw new Error(`The photo picker failed: ${errorCode}`)
  }
  // Older Android pickers ignore the limit.
  return didCancel ? 'cancelled' : { uris: assets.flatMap(({ uri }) => uri ?? []).slice(0, limit) }
}

async function takePhoto(): Promise<PickOutcome> {
  // The picker never reports a refusal on iOS. It shows a black viewfinder.
  const answer = await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA)
  if (answer !== RESULTS.GRANTED) {
    return answer === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied'
  }
  return outcomeOf(await launchCamera({ mediaType: 'photo', saveToPhotos: false }), 1)
}

/** A decoded photo takes tens of megabytes, so it is released as soon as it has been read. */
async function rendered<T>(uri: string, resize: PhotoEncoding['resize'], read: (image: ImageRef) => T) {
  const context = ImageManipulator.manipulate(uri)
  let image: ImageRef | undefined
  try {
    image = await (resize ? context.resize(resize) : context).renderAsync()
    return await read(image)
  } finally {
    image?.release()
    context.release()
  }
}

export const photos: PhotoPort = {
  pick: async (source, limit) =>
    source === 'camera'
      ? takePhoto()
      : outcomeOf(await launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }), limit),

  measure: pickedUri => rendered(pickedUri, undefined, ({ width, height }) => ({ width, height })),

  async keep(pickedUri, path, { resize, quality }) {
    const options = { format: SaveFormat.JPEG, compress: quality }
    const { uri } = await rendered(pickedUri, resize, image => image.saveAsync(options).catch(namingFullDisk))
    await moveToPrivate(pathOf(uri), path).catch(failedWrite)
  },

  locate: async path => ((await FileSystem.exists(privatePath(path))) ? addressOf(privatePath(path)) : undefined),

  list: listPrivate,

  remove: async path => await discard(privatePath(path)),

  clearTemporary: () => discardTemporary(LEFTOVERS),
}
