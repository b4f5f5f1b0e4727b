import type { Repeat } from '@/shared/device'
import { DAY, formatInstant } from '@/shared/lib'
import type { BrowserDevice } from '../browser/createBrowserDevice'
import { usePolled } from './usePolled'

const REACH = 400 * DAY

const describeRepeat = ({ every, unit, count }: Repeat) =>
  `, every ${every > 1 ? `${every} ${unit}s` : unit}, ${count ? `${count} times` : 'with no end'}`

export function Agenda({ calendar }: Pick<BrowserDevice, 'calendar'>) {
  const events = usePolled(() => calendar.agenda(Date.now() + REACH))
  if (events.length === 0) {
    return <p>None yet.</p>
  }
  return (
    <>
      <button onClick={() => calendar.renumber()}>Give them new ids, as a full sync does</button>
      {events.map(({ id, title, startsAt, repeat, occurrences }) => (
        <details key={id}>
          <summary>
            <b>{title}</b>
            {`, ${formatInstant(startsAt)}`}
            {repeat && describeRepeat(repeat)}
          </summary>
          <button onClick={() => calendar.remove(id).catch(alert)}>Delete in the calendar app</button>
          <ol>
            {occurrences.map(instant => (
              <li key={instant}>{formatInstant(instant, 'full')}</li>
            ))}
          </ol>
        </details>
      ))}
    </>
  )
}
