import { timelinesOf } from '@/entities/course'
import { planOf } from '@/entities/medication'
import { setRegion } from '@/shared/i18n'
import { instantAt } from '@/shared/lib'
import { linesOf } from '@/shared/printing'

const LISTS = 'treatments followUps doctors questions types entries readings counters counts tests results'

/** What any printout is built from, at 15:00 on 10 March 2027 in Britain. */
export function sourcesOf({ medications = [], courses = [], appointments = [], doses = [], ...others } = {}) {
  setRegion({ country: 'GB', uses24Hours: true, decimalMark: '.', usesMetric: true, usesCelsius: true })
  return {
    ...Object.fromEntries(LISTS.split(' ').map(name => [name, []])),
    now: instantAt('2027-03-10', '15:00'),
    today: '2027-03-10',
    carePlan: { id: 'plan' },
    plans: medications.map(medication => planOf(medication, { courses, appointments })),
    timelines: timelinesOf(courses),
    appointments,
    doses,
    logs: doses,
    ...others,
  }
}

/** A document's words, as `{ heading: { title: lines } }`. */
export function wordsOf({ sections }) {
  const itemsOf = ({ items }) => Object.fromEntries(items.map(item => [item.title, linesOf(item)]))
  return Object.fromEntries(sections.filter(({ items }) => items.length).map(each => [each.heading, itemsOf(each)]))
}
