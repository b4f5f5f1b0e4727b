import { useGuideSearch, useGuideTitle } from '@/entities/guide'
import { t } from '@/shared/i18n'
import { Chip, FieldFrame, Row } from '@/shared/ui'

const OFFERED = 3
const SEARCHED_CHARACTERS = 100

interface GuideLinkFieldProps {
  diagnosis: string
  value: string | undefined
  onChange(guideId: string | undefined): void
}

/** Offers the guides that match the diagnosis as typed. The user's own wording stays. */
export function GuideLinkField({ diagnosis, value, onChange }: GuideLinkFieldProps) {
  const title = useGuideTitle(value)
  const matches = useGuideSearch(diagnosis.slice(0, SEARCHED_CHARACTERS)).slice(0, diagnosis.trim() ? OFFERED : 0)
  const offered = value && title ? [{ id: value, title }] : matches

  return offered.length > 0 ? (
    <FieldFrame hint={t(title ? 'team.guideLinked' : 'team.guideOffer')}>
      <Row wrap>
        {offered.map(guide => (
          <Chip
            key={guide.id}
            icon='book-open'
            label={guide.title}
            checked={guide.id === value}
            onPress={() => onChange(guide.id === value ? undefined : guide.id)}
          />
        ))}
      </Row>
    </FieldFrame>
  ) : null
}
