import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { CACHES, fileAt, putFile, TEMPORARY } from './files'
import { bridged, IOS, phone, refuse } from './phone'

// A photo here is a JSON file that describes one.
export const readPhoto = uri => JSON.parse(readFileSync(fileAt(uri), 'utf8'))

export const permissionsModule = bridged({
  request(permission) {
    if (permission !== (IOS ? 'ios.permission.CAMERA' : 'android.permission.CAMERA')) {
      return 'unavailable'
    }
    phone.cameraAllowed = phone.cameraAnswer === 'granted'
    return phone.cameraAnswer
  },
})

function copyOf(photo) {
  const name = IOS ? randomUUID().toUpperCase() : `/rn_image_picker_lib_temp_${randomUUID()}`
  return { uri: putFile(`${TEMPORARY}${name}.jpg`, JSON.stringify(photo)) }
}

const answerWith = photos => (photos.length > 0 ? { assets: photos.map(copyOf) } : { didCancel: true })

export const imagePickerModule = {
  launchCamera(_, respond) {
    if (!phone.hasCamera) {
      respond({ errorCode: 'camera_unavailable' })
    } else if (phone.cameraAllowed) {
      respond(answerWith(phone.chosenPhotos.slice(0, 1)))
    } else {
      // iOS shows a black viewfinder, which the user closes.
      respond(IOS ? { didCancel: true } : { errorCode: 'others' })
    }
  },
  launchImageLibrary({ selectionLimit }, respond) {
    if (IOS) {
      respond(answerWith(phone.chosenPhotos.slice(0, selectionLimit || undefined)))
    } else {
      // Android makes a copy that it never mentions, and trims nothing.
      phone.chosenPhotos.forEach(copyOf)
      respond(answerWith(phone.chosenPhotos))
    }
  },
}

function held(object) {
  phone.heldImages++
  return Object.assign(object, { release: () => phone.heldImages-- })
}

function render(uri, wanted) {
  const { width, height } = readPhoto(uri)
  const scale = wanted.width / width || wanted.height / height || 1
  const size = { width: wanted.width ?? width * scale, height: wanted.height ?? height * scale }
  const saveAsync = options =>
    phone.diskFull
      ? refuse('ERR_IMAGE_WRITE_FAILED')
      : { uri: putFile(`${CACHES}/ImageManipulator/${randomUUID()}.jpg`, JSON.stringify({ ...size, ...options })) }
  return held({ ...size, ...bridged({ saveAsync }) })
}

export const imageManipulatorModule = {
  manipulate(uri) {
    const wanted = {}
    const context = held({
      resize: size => Object.assign(wanted, size) && context,
      ...bridged({ renderAsync: () => render(uri, wanted) }),
    })
    return context
  },
}
