import { t } from '@/shared/i18n'
import { Banner } from '@/shared/ui'

export function Disclaimer() {
  return <Banner tone='brand' icon='info' title={t('shell.disclaimerTitle')} message={t('shell.disclaimer')} />
}
