import type { ReactNode } from 'react'
import { LineChart } from '@/shared/chart'
import { useDevice } from '@/shared/device'
import { usualPaper } from '@/shared/i18n'
import { dayOf } from '@/shared/lib'
import { Button, Card, Detail, EmptyState, ListPage, Loading, Note, Text, useDialogs } from '@/shared/ui'
import { linesOf, type DocumentItem, type PrintedDocument } from '../model/document'
import { documentHtml } from '../model/documentHtml'

function ItemCard({ item }: { item: DocumentItem }) {
  return (
    <Card testID='document-item'>
      <Detail icon='star-filled' color='brand'>
        {item.starred ? 'Matters most' : undefined}
      </Detail>
      <Text variant='strong'>{item.title}</Text>
      {linesOf(item).map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
      {item.chart && <LineChart data={item.chart} label={`${item.title} chart`} height={130} />}
    </Card>
  )
}

/** A document on the phone, with the way to print it. `document` is absent while its records are being read. */
export function DocumentPage({ document, children }: { document: PrintedDocument | undefined; children?: ReactNode }) {
  const { documents, clock } = useDevice()
  const { ask } = useDialogs()

  const handlePrint = async (printed: PrintedDocument) => {
    const method = await ask(
      { title: 'This copy will be outside the app', message: 'Anyone who gets the paper or the file can read it.' },
      [
        { value: 'print', label: 'Print' },
        { value: 'sharePdf', label: 'Save as PDF' },
      ],
    )
    const fileName = `${printed.title} ${dayOf(clock.now())}`
    await (method && documents[method]({ html: documentHtml(printed), fileName, paper: usualPaper() }))
  }

  const groups = (document?.sections ?? []).map(({ heading, items }) => ({
    title: heading,
    items: items.map((item, index) => ({ ...item, id: String(index) })),
  }))
  const printable = document && groups.some(({ items }) => items.length > 0)
  const nothing = <EmptyState icon='file-text' title='Nothing to show yet' message='This fills in from what you log.' />

  return (
    <ListPage
      header={
        <>
          {children}
          <Note variant='body'>{document?.subtitle}</Note>
          {printable && <Button icon='printer' label='Print or save as PDF' onPress={() => handlePrint(document)} />}
        </>
      }
      groups={groups}
      renderItem={item => <ItemCard item={item} />}
      empty={document ? nothing : <Loading label='Reading your log' />}
      footer={printable ? <Note>{document.footnote}</Note> : undefined}
    />
  )
}
