import { failureOf, useDevice } from '@/shared/device'
import { inLanguage, t, usualPaper, type Language } from '@/shared/i18n'
import { dayOf } from '@/shared/lib'
import { documentHtml, useCopyNotice, type PrintedDocument } from '@/shared/printing'

export function usePrint() {
  const { documents, clock } = useDevice()
  const askBeforeCopy = useCopyNotice()

  return async (build: () => PrintedDocument, language: Language) => {
    const method = await askBeforeCopy([
      { value: 'print', label: t('printouts.print') },
      { value: 'sharePdf', label: t('printouts.savePdf') },
    ])
    if (method) {
      const document = inLanguage(language, build)
      const html = inLanguage(language, () => documentHtml(document))
      await documents[method]({ html, fileName: `${document.title} ${dayOf(clock.now())}`, paper: usualPaper() }).catch(
        error => {
          throw failureOf(t('printouts.notMade'), error)
        },
      )
    }
  }
}
