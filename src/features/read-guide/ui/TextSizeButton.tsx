import { settings } from '@/entities/settings'
import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { IconButton, useDialogs } from '@/shared/ui'

const SCALES = [
  ['standard', 1],
  ['large', 1.2],
  ['larger', 1.45],
  ['largest', 1.75],
] as const

export function TextSizeButton() {
  const records = useRecords()
  const { choose } = useDialogs()

  const handlePress = async () => {
    const sizes = SCALES.map(([name, value]) => ({ value, label: t(`guides.size.${name}`) }))
    const size = await choose<number>(t('guides.textSize'), sizes, { value: records.single(settings).readerScale ?? 1 })
    if (size) {
      await records.change(change => change.patchSingle(settings, { readerScale: size.value }))
    }
  }

  return <IconButton icon='text-size' label={t('guides.textSize')} onPress={handlePress} />
}
