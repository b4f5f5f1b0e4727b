import { appLock } from '@/entities/app-lock'
import { calendarLinks, withdrawReminders, type CalendarLink } from '@/entities/calendar-event'
import { unsavedFever } from '@/entities/measurement'
import { settings } from '@/entities/settings'
import { failureOf } from '@/shared/device'
import { t } from '@/shared/i18n'
import { ExplainedError } from '@/shared/lib'
import type { Change, OnProgress, RecordKind, Services } from '@/shared/records'

const KEPT: RecordKind[] = [settings, appLock]

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  )

function wipe({ records }: Services) {
  // In reverse, so that records go before those they point to.
  const kinds = records.kinds.filter(kind => kind.scope !== 'cache' && !KEPT.includes(kind)).reverse()
  return records.change(change => kinds.forEach(kind => change.clear(kind)))
}

function keepRemains(change: Change, leftovers: CalendarLink[]) {
  const { id, disclaimerAccepted, language, guidesLastRefreshed } = change.single(settings)
  if (change.get(settings, id)) {
    change.put(settings, { id, disclaimerAccepted, language, guidesLastRefreshed })
  }
  leftovers.forEach(link => change.put(calendarLinks, link))
}

/** Each step only removes, since full storage takes no new value. What is to be kept is written last. */
async function erase(services: Services, onProgress: OnProgress): Promise<boolean> {
  const { records, device } = services
  await records.open()
  const lostBefore = await device.storage.hasFlag('events-remain')
  const leftovers = await withdrawReminders(services)
  const eventsGone = !lostBefore && leftovers.length === 0
  await succeeds(device.storage.setFlag('events-remain', !eventsGone))
  onProgress(0.4)

  await records.acceptLoss()
  await wipe(services)
  unsavedFever.setState({ reading: undefined })
  await records.flush()
  onProgress(0.8)
  await Promise.all((await device.photos.list()).map(path => device.photos.remove(path)))
  await Promise.all([device.photos.clearTemporary(), device.documents.clearTemporary()])

  const leftoversKept = await succeeds(records.change(change => keepRemains(change, leftovers)))
  await succeeds(device.storage.setFlag('events-remain', leftoversKept ? lostBefore : !eventsGone))
  return eventsGone
}

/** Removes the app's events, then wipes the rest regardless. Says whether every event went. */
export async function eraseAll(services: Services, onProgress: OnProgress = () => undefined): Promise<boolean> {
  const { storage } = services.device
  await succeeds(storage.setFlag('erasing', true))
  return (
    erase(services, onProgress)
      // After a failure too, or the next start would delete what the user has entered since.
      .finally(() => storage.setFlag('erasing', false))
      .catch((cause: unknown) => {
        throw failureOf(t('erase.failed'), cause instanceof ExplainedError ? cause.cause : cause)
      })
  )
}

/** Finishes a Delete all that the app was ended in the middle of. */
export async function finishErasing(services: Services) {
  if (await services.device.storage.hasFlag('erasing')) {
    await eraseAll(services)
  }
}
