import { useEffect, useState } from 'react'
import { DAY, formatInstant } from '@/shared/lib'
import type { BrowserDevice } from '../browser/createBrowserDevice'

const REFRESH_MS = 1500
const REACH = 400 * DAY

type Calendar = BrowserDevice['calendar']

export function Agenda({ calendar }: { calendar: Calendar }) {
  const [events, setEvents] = useState<Awaited<ReturnType<Calendar['agenda']>>>([])

  useEffect(() => {
    const timer = setInterval(() => calendar.agenda(Date.now() + REACH).then(setEvents), REFRESH_MS)
    return () => clearInterval(timer)
  }, [calendar])

  if (events.length === 0) {
    return <p>None yet.</p>
  }
  return events.map(({ id, title, startsAt, repeat, occurrences }) => (
    <details key={id}>
      <summary>
        <b>{title}</b>
        {`, ${formatInstant(startsAt)}`}
        {repeat &&
          `, every ${repeat.every > 1 ? `${repeat.every} ${repeat.unit}s` : repeat.unit}, ${repeat.count ? `${repeat.count} times` : 'with no end'}`}
      </summary>
      <button onClick={() => calendar.remove(id).catch(alert)}>Delete in the calendar app</button>
      <ol>
        {occurrences.map(instant => (
          <li key={instant}>{formatInstant(instant, 'full')}</li>
        ))}
      </ol>
    </details>
  ))
}
