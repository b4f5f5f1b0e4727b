import { useStore } from 'zustand'
import { ExplainedError, listInWords } from '@/shared/lib'
import { useRecords, type Damage } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, NoticeLine, useAnnouncement, useDialogs, useToast, type Action, type Option } from '@/shared/ui'

const KEPT = 'The damaged part is kept on the phone as it is. Everything else is here, and you can carry on.'

const EXPLANATIONS: Record<Damage['cause'], string> = {
  unparsable: KEPT,
  invalid: KEPT,
  unreadable: 'The phone would not hand them over. Fernway saves nothing over them. Restarting the phone may help.',
  outdated: 'They could not be brought up to date yet. Fernway saves nothing over them.',
  newer: 'They were saved by a newer Fernway. Update the app to see them.',
  missing:
    'The phone’s storage came back empty, though your photos are still here. Fernway saves nothing until you choose what to do, and deletes no photo.',
}

export function DamageNotice() {
  const records = useRecords()
  const router = useRouter()
  const toast = useToast()
  const { ask } = useDialogs()
  const damage = useStore(records.status, status => status.damage)
  const labels = [...new Set(damage.map(({ label }) => label))]
  const text = `Some ${listInWords(labels.length > 3 ? ['records'] : labels)} could not be read.`
  useAnnouncement(damage.length > 0 ? text : undefined)

  const handleRetry = async () => {
    await records.open()
    if (records.status.getState().damage.length > 0) {
      throw new ExplainedError('They still cannot be read. Nothing was changed.')
    }
    toast.show('All your records are back')
  }

  const handleDetails = async () => {
    const answers: Option<Action>[] = [
      { label: 'Retry', value: handleRetry },
      { label: 'Restore from a backup', value: () => router.navigate('Restore') },
      ...(damage.some(({ cause }) => cause === 'missing')
        ? [{ label: 'Start again without them', value: () => records.acceptLoss(), danger: true }]
        : []),
    ]
    const message = [...new Set(damage.map(({ cause }) => EXPLANATIONS[cause]))].join('\n\n')
    const action = await ask({ title: text.slice(0, -1), message, no: 'Close' }, answers)
    await action?.()
  }

  return damage.length > 0 ? (
    <NoticeLine tone='warning' text={text} action='Details' onPress={handleDetails}>
      <Button look='plain' tone='warning' label='Retry' onPress={handleRetry} />
    </NoticeLine>
  ) : null
}
