import { memo, useState, type ReactNode } from 'react'
import { currentLanguage, inLanguage, t } from '@/shared/i18n'
import {
  isEmpty,
  languageOptions,
  type DocumentItem,
  type DocumentSection,
  type PrintedDocument,
} from '@/shared/printing'
import { Button, EmptyState, ListPage, Loading, Note, PickerField, type ListGroup } from '@/shared/ui'
import { usePrint } from '../model/usePrint'
import { ItemCard } from './ItemCard'

interface DocumentPageProps {
  /** Absent while the records are being read. */
  build: (() => PrintedDocument) | undefined
  /** The document is not whole yet, so it cannot be printed. */
  reading?: boolean
  children?: ReactNode
}

function groupOf(section: DocumentSection): ListGroup<{ id: string; section: DocumentSection; item?: DocumentItem }> {
  const { heading, layout, items } = section
  return {
    title: heading,
    items:
      layout === 'facts'
        ? items.slice(0, 1).map(() => ({ id: layout, section }))
        : items.map((item, index) => ({ id: `${layout}${index}`, section, item })),
  }
}

/** A document on the phone, in either language, with the way to print it. */
export const DocumentPage = memo(function DocumentPage({ build, reading, children }: DocumentPageProps) {
  const print = usePrint()
  const [language, setLanguage] = useState(currentLanguage)
  const document = build && inLanguage(language, build)
  const printable = document && !isEmpty(document)
  const nothing = <EmptyState icon='file-text' title={t('printouts.nothingYet')} message={t('printouts.fillsIn')} />
  const loading = <Loading label={t('printouts.reading')} />

  return (
    <ListPage
      header={
        <>
          {children}
          {printable && (
            <>
              <PickerField
                options={languageOptions()}
                label={t('printouts.language')}
                value={language}
                onChange={setLanguage}
              />
              <Button
                disabled={reading}
                icon='printer'
                label={t('printouts.printOrSave')}
                onPress={() => print(build, language)}
              />
              <Note variant='body'>{document.subtitle}</Note>
            </>
          )}
        </>
      }
      groups={document?.sections.map(groupOf) ?? []}
      firstRows={5}
      renderItem={({ item, section }) => <ItemCard item={item} section={section} language={language} />}
      empty={document ? nothing : loading}
      footer={reading ? loading : <Note>{printable && document.footnote}</Note>}
    />
  )
})
