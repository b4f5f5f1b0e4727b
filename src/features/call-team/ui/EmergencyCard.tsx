import { useState, type ReactNode } from 'react'
import { carePlan, numbersOf } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { currentLanguage, inLanguage, t, type Language } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { languageOptions, type PrintedDocument } from '@/shared/printing'
import { useAll, useSingle } from '@/shared/records'
import { Loading, Segments, Stack } from '@/shared/ui'
import { cardFacts, walletCard } from '../model/emergencyCard'
import { useTreatmentSources } from '../model/useTreatmentSources'
import { CallButton, TeamCallButtons } from './CallButton'
import { KeyFacts } from './KeyFacts'

interface EmergencyCardProps {
  /** Drawn at the foot, given the wallet card and the chosen language. */
  actions?(buildWalletCard: () => PrintedDocument, language: Language): ReactNode
}

/** The card to hand to staff. It needs no navigation, so it also shows while the app is locked. */
export function EmergencyCard({ actions }: EmergencyCardProps) {
  const [language, setLanguage] = useState(currentLanguage)
  const [plan, allDoctors] = [useSingle(carePlan), useAll(doctors)]
  const sources = useTreatmentSources()
  if (!sources) {
    return <Loading label={t('printouts.reading')} />
  }
  const { contactName, contactPhone } = plan
  const label = inLanguage(language, () => t('team.field.contactName'))
  const [person, treatment] = inLanguage(language, () => cardFacts(sources))
  const namedOnly = contactName && !contactPhone ? [{ label, entries: [{ text: contactName }] }] : []

  return (
    <Stack>
      <Segments options={languageOptions()} label={t('team.cardLanguage')} value={language} onChange={setLanguage} />
      <KeyFacts handedOver bar='brand' facts={[...person, ...namedOnly]} />
      <KeyFacts handedOver bar='teal' facts={treatment} />
      <Stack gap='sm'>
        <TeamCallButtons language={language} />
        {contactPhone ? <CallButton outlined name={joinParts([label, contactName])} phone={contactPhone} /> : null}
      </Stack>
      {actions?.(() => walletCard(sources, numbersOf(plan, allDoctors).first), language)}
    </Stack>
  )
}
