import { settings } from '@/entities/settings'
import { LANGUAGES, t, type Language } from '@/shared/i18n'
import { useRecords, useSingle } from '@/shared/records'
import { ListRow, useDialogs } from '@/shared/ui'
import { chooseLanguage } from '../model/language'

const nameOf = (language: Language | undefined) => t(language ? `shell.language.${language}` : 'shell.phoneLanguage')

export function LanguageRow() {
  const records = useRecords()
  const { choose } = useDialogs()
  const { language } = useSingle(settings)

  const handlePress = async () => {
    const options = [undefined, ...LANGUAGES].map(value => ({ value, label: nameOf(value) }))
    const chosen = await choose(t('shell.language'), options, { value: language })
    return chosen && chooseLanguage(records, chosen.value)
  }

  return <ListRow icon='globe' label={t('shell.language')} detail={nameOf(language)} onPress={handlePress} />
}
