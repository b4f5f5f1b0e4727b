import { createRoot } from 'react-dom/client'
import { t } from '@/shared/i18n'
import { formatInstant } from '@/shared/lib'
import type { BrowserDevice } from '../browser/createBrowserDevice'
import { usePolled } from './usePolled'

type Props = Pick<BrowserDevice, 'notifications'>

export function PendingNotifications({ notifications }: Props) {
  const pending = usePolled(notifications.pending)
  if (pending.length === 0) {
    return <p>None pending.</p>
  }
  return (
    <details>
      <summary>{`${pending.length} pending`}</summary>
      <ol>
        {pending.map(({ id, at, title, body }) => (
          <li key={id}>
            <b>{formatInstant(at, 'full')}</b>
            <br />
            {`${title}: ${body}`}
          </li>
        ))}
      </ol>
    </details>
  )
}

/** The newest that has rung. Any others lie under it, as on a phone. */
function NotificationBanner({ notifications }: Props) {
  const shown = usePolled(notifications.shown)
  const notification = shown.at(-1)
  if (!notification) {
    return null
  }
  const { id, title, body, actions } = notification
  return (
    <section id='notification' aria-label='Notification' data-id={id}>
      <button className='text' onClick={() => notifications.answer({ action: 'open', notification })}>
        <small>{shown.length > 1 ? `Fernway · ${shown.length - 1} more` : 'Fernway'}</small>
        <b>{title}</b>
        {body}
      </button>
      <div>
        {actions.map(action => (
          <button key={action} onClick={() => notifications.answer({ action, notification })}>
            {t(`reminders.action.${action}`)}
          </button>
        ))}
        <button onClick={() => notifications.cancel([id])}>Dismiss</button>
      </div>
    </section>
  )
}

/** Inside the phone's frame, so that it shows at any width. */
export function showNotifications({ notifications }: Props) {
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <NotificationBanner notifications={notifications} />,
  )
}
