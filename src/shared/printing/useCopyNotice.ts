import { t } from '@/shared/i18n'
import { useDialogs, type Option } from '@/shared/ui'

/** Asks before a readable copy of the user's records leaves the app. Gives the chosen way, or nothing. */
export function useCopyNotice() {
  const { ask } = useDialogs()
  return <const T>(ways: readonly Option<T>[]) =>
    ask({ title: t('printouts.copyTitle'), message: t('printouts.copyMessage') }, ways)
}
