import { readFileSync } from 'node:fs'
import { describeSchedule, dosesBetween, isStopped } from '@/entities/medication'
import { addDays } from '@/shared/lib'
import { enterMedication, planFor } from '../support/actions'
import { enterRegimen, REGIMENS } from './entries'

const everyDose = plan =>
  dosesBetween(plan, { from: '2026-01-01', to: '2035-01-01' }).map(({ day, amount }) => [day, amount.value])

test.each(Object.keys(REGIMENS))(
  '%s has its doses, ends by itself, and is the same after Edit and Save',
  async name => {
    const { services, plans } = await enterRegimen(REGIMENS[name])
    for (const [drug, [, figures]] of Object.entries(REGIMENS[name].drugs)) {
      const plan = plans[drug]
      const doses = everyDose(plan)
      const [[first], [last]] = [doses[0], doses.at(-1)]
      const total = Number(doses.reduce((sum, [, amount]) => sum + amount, 0).toFixed(3))
      expect([drug, doses.length, total, first, last].join(' ')).toBe(`${drug} ${figures}`)
      expect([isStopped(plan, last), isStopped(plan, addDays(last, 1))]).toEqual([false, true])

      await enterMedication(services, plan.id, { lines: plan.medication.prescriptions[0].lines.map(() => ({})) })
      expect(planFor(services, plan.id).medication).toEqual(plan.medication)
    }
  },
)

test('a pump says when it ends', async () => {
  const { plans } = await enterRegimen(REGIMENS.mFOLFOX6)
  expect(describeSchedule(plans.fluorouracil, '2027-03-01')).toMatch(
    /runs for 46 hours.*It ends on Aug 5, 2027 at 11:00\sAM\.$/,
  )
})

// REGIMEN_DOSES names a file that lists every dose of these regimens, in the same order.
const listed = process.env.REGIMEN_DOSES ? JSON.parse(readFileSync(process.env.REGIMEN_DOSES, 'utf8')) : []

for (const [index, { name, drugs }] of listed.entries()) {
  test(`${name} is exact, dose for dose`, async () => {
    const { plans } = await enterRegimen(Object.values(REGIMENS)[index])
    const entryOf = drug => drug.name.replace(/ (bolus|pump)$/, '')
    for (const entry of new Set(drugs.map(entryOf))) {
      const doses = drugs.filter(drug => entryOf(drug) === entry).flatMap(drug => drug.doses)
      expect(everyDose(plans[entry])).toEqual(doses.sort(([one], [other]) => one.localeCompare(other)))
    }
  })
}
