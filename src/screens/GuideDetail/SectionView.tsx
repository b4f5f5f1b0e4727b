import { useMemo } from 'react'
import { SECTION_NAMES, useGuideText, type GuideSummary, type SectionKey } from '@/entities/guide'
import { settings } from '@/entities/settings'
import { GuideTextPending } from '@/features/refresh-guides'
import { usePalette } from '@/shared/appearance'
import { useDevice } from '@/shared/device'
import { useSingle } from '@/shared/records'
import { EmptyState, Loading, Page, useOpenLink } from '@/shared/ui'
import { readableHtml } from './html/readableHtml'
import { sectionPage } from './html/sectionPage'

interface SectionViewProps {
  guide: GuideSummary
  sectionKey: SectionKey
  withTitle: boolean
}

export function SectionView({ guide, sectionKey, withTitle }: SectionViewProps) {
  const { HtmlView } = useDevice()
  const { readerScale: scale = 1 } = useSingle(settings)
  const { openWebPage } = useOpenLink()
  const palette = usePalette()
  const text = useGuideText(guide.id)
  const section = typeof text === 'string' ? undefined : text.sections.find(({ key }) => key === sectionKey)
  const { html = '', reviewedAt } = section ?? {}
  const body = useMemo(() => readableHtml(html, guide.webUrl), [html, guide.webUrl])
  const sectionName = SECTION_NAMES[sectionKey]

  if (text === 'reading') {
    return <Loading label='Opening the guide' />
  }
  if (text === 'absent') {
    return <GuideTextPending guideId={guide.id} />
  }
  if (!body) {
    return (
      <Page>
        <EmptyState
          icon='book-open'
          title={`This guide has no “${sectionName}” section`}
          message='Try another section, or save a question for your care team.'
        />
      </Page>
    )
  }
  const guideTitle = withTitle ? guide.title : undefined
  return (
    <HtmlView
      html={sectionPage({ body, sectionName, guideTitle, reviewedAt, palette, scale })}
      label={`${guide.title}: ${sectionName}`}
      backgroundColor={palette.page}
      onOpenLink={openWebPage}
    />
  )
}
