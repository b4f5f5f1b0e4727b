import { settings } from '@/entities/settings'
import { useRecords } from '@/shared/records'
import { IconButton, useDialogs } from '@/shared/ui'

const TEXT_SIZES = [
  { value: 1, label: 'Standard' },
  { value: 1.2, label: 'Large' },
  { value: 1.45, label: 'Larger' },
  { value: 1.75, label: 'Largest' },
]

export function TextSizeButton() {
  const records = useRecords()
  const { choose } = useDialogs()

  const handlePress = async () => {
    const size = await choose('Text size', TEXT_SIZES, { value: records.single(settings).readerScale ?? 1 })
    if (size) {
      await records.change(change => change.patchSingle(settings, { readerScale: size.value }))
    }
  }

  return <IconButton icon='text-size' label='Text size' onPress={handlePress} />
}
