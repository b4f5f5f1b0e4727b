import { useMemo } from 'react'
import { readableHtml, sectionName, standingOf, useGuideText, type Guide, type SectionKey } from '@/entities/guide'
import { settings } from '@/entities/settings'
import { GuideTextPending } from '@/features/refresh-guides'
import { usePalette } from '@/shared/appearance'
import { useDevice } from '@/shared/device'
import { inLanguage, t, useLanguage } from '@/shared/i18n'
import { useSingle } from '@/shared/records'
import { EmptyState, Loading, Page, useOpenLink } from '@/shared/ui'
import { sectionPage } from './html/sectionPage'

interface SectionViewProps {
  guide: Guide
  sectionKey: SectionKey
  passageId?: string
  withTitle: boolean
}

function NothingToRead({ title, message }: { title: string; message: string }) {
  return (
    <Page>
      <EmptyState icon='book-open' title={title} message={message} />
    </Page>
  )
}

export function SectionView({ guide, sectionKey, passageId, withTitle }: SectionViewProps) {
  const { HtmlView } = useDevice()
  const { readerScale: scale = 1 } = useSingle(settings)
  const { openWebPage } = useOpenLink()
  const palette = usePalette()
  const appLanguage = useLanguage()
  const text = useGuideText(guide)
  const { html = '', reviewedAt } =
    (typeof text === 'object' && text.sections.find(({ key }) => key === sectionKey)) || {}
  const body = useMemo(
    () => inLanguage(appLanguage, () => readableHtml(html, guide.webUrl, passageId)),
    [html, guide.webUrl, passageId, appLanguage],
  )
  const section = sectionName(sectionKey)
  const standing = standingOf(guide)

  if (text === 'reading') {
    return <Loading label={t('guides.opening')} />
  }
  if (text === 'absent' && standing) {
    const way = standing === 'tooLarge' && guide.webUrl ? 'guides.readOnWebsite' : 'guides.askInstead'
    return <NothingToRead title={t(`guides.absent.${standing}`)} message={t(way)} />
  }
  if (text === 'absent') {
    return <GuideTextPending guide={guide} />
  }
  if (!body) {
    return <NothingToRead title={t('guides.noSection', { section })} message={t('guides.tryAnotherSection')} />
  }
  return (
    <HtmlView
      html={sectionPage({ body, section, guide, withTitle, reviewedAt, palette, scale })}
      label={t('guides.pageName', { guide: guide.title, section })}
      backgroundColor={palette.page}
      onOpenLink={openWebPage}
    />
  )
}
