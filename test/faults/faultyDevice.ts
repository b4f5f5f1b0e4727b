import { createTestDevice } from '../support/testDevice'

/** Keeps a backup's entries as they are, since thousands of runs have no time for encryption. */
function plainArchive(keep) {
  let saved
  const entry = name => saved.find(each => each.name === name)
  const file = {
    bytes: 1,
    list: () => Promise.resolve(saved.map(({ name }) => ({ name, bytes: 1, encrypted: true }))),
    unlock: () => Promise.resolve('unlocked'),
    readText: name => Promise.resolve(entry(name).text),
    keepPhoto: (_, path) => keep(path),
  }
  return {
    save({ entries }) {
      saved = entries
      return Promise.resolve('saved')
    },
    pick: () => Promise.resolve(file),
  }
}

/** A device on which the nth read or write of an action fails, or kills the app. `sound` is the same without faults. */
export function createFaultyDevice(sound = createTestDevice()) {
  let fault
  let count = 0
  let dead = false

  const guard =
    (side, operation) =>
    async (...parameters) => {
      const due = fault?.side === side && ++count >= fault.at && (fault.lasts || count === fault.at)
      if (!dead && (!due || fault.kills === 'after')) {
        const result = await operation(...parameters)
        if (!due) {
          return result
        }
      }
      dead ||= Boolean(fault?.kills)
      throw new Error('Injected fault')
    }

  const { storage, photos, photoFiles } = sound
  const keep = guard('write', path => photoFiles.set(path, new Blob([path])))

  return {
    sound,
    wasKilled: () => dead,
    arm(next) {
      fault = next
      count = 0
      dead = false
    },
    device: {
      ...sound,
      storage: {
        listKeys: guard('read', storage.listKeys),
        read: guard('read', storage.read),
        write: guard('write', storage.write),
        remove: guard('write', storage.remove),
        hasFlag: guard('read', storage.hasFlag),
        setFlag: guard('write', storage.setFlag),
      },
      photos: { ...photos, keep: (_, path) => keep(path), remove: guard('write', photos.remove) },
      archive: plainArchive(keep),
    },
  }
}
