import { testName, testNames, type LabTest } from '@/entities/result'
import { followTest } from '@/features/log-results'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Chip, Row } from '@/shared/ui'

/** Tests that were put away, and common ones, each a tap from having a field. */
export function TestChips({ all, shown }: { all: readonly LabTest[]; shown: readonly LabTest[] }) {
  const services = useServices()
  const router = useRouter()
  const names = [...all.filter(test => !shown.includes(test)).map(testName), ...testNames.unused(all)]
  return (
    <Row wrap>
      {names.map(name => (
        <Chip key={name} label={name} onPress={() => followTest(services, name)} />
      ))}
      <Chip icon='edit-2' label={t('results.anotherTest')} onPress={() => router.navigate('TestEdit', {})} />
    </Row>
  )
}
