import { createRoot } from 'react-dom/client'
import { useStore } from 'zustand'
import type { BrowserDevice } from '../browser/createBrowserDevice'
import { addSample, reinstall } from '../browser/sampleLoader'
import { SWITCH_POSITIONS, type SwitchName } from '../standIns/switches'
import { Agenda } from './Agenda'
import { PendingNotifications } from './Notifications'

const LABELS: Record<SwitchName, string> = {
  guides: 'Guide service',
  offline: 'Airplane mode',
  calendar: 'Calendar',
  camera: 'Camera',
  notifications: 'Notifications',
  lock: 'Face or passcode',
  storage: 'Storage',
}

const POSITION_NAMES: Record<string, string> = { 0: 'off', 1: 'on' }

/** Kept in the address, so that it outlasts a reload. */
function setOption(name: string, value: string) {
  const url = new URL(location.href)
  url.searchParams.set(name, value)
  history.replaceState(null, '', url)
}

function Panel({ device }: { device: BrowserDevice }) {
  const positions = useStore(device.switches)

  const handleTurn = (name: SwitchName, position: string) => {
    device.switches.setState({ [name]: position })
    setOption(name, position)
  }

  const handleTextSize = (percent: string) => {
    setOption('text', percent)
    location.reload()
  }

  return (
    <>
      <h2>Fernway preview</h2>
      <p>The phone app on stand-ins for the phone. A reload is a restart.</p>
      <button onClick={() => addSample(device, 'treatment').then(() => location.reload())}>Load sample data</button>
      <button onClick={() => reinstall(device).then(() => location.assign(location.pathname))}>Fresh install</button>
      <h2>Switches</h2>
      {(Object.keys(LABELS) as SwitchName[]).map(name => (
        <label key={name}>
          {LABELS[name]}
          <select value={positions[name]} onChange={event => handleTurn(name, event.target.value)}>
            {SWITCH_POSITIONS[name].map(position => (
              <option key={position} value={position}>
                {POSITION_NAMES[position] ?? position}
              </option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Text size
        <select value={device.system.fontScale() * 100} onChange={event => handleTextSize(event.target.value)}>
          {[100, 150, 200].map(percent => (
            <option key={percent} value={percent}>{`${percent}%`}</option>
          ))}
        </select>
      </label>
      <h2>Notifications</h2>
      <PendingNotifications notifications={device.notifications} />
      <h2>Calendar events</h2>
      <Agenda calendar={device.calendar} />
    </>
  )
}

/** The body is the phone's frame, so the panel stands beside it. A narrow window gets none. */
export function showPanel(device: BrowserDevice) {
  const wide = matchMedia('(min-width: 860px)')
  const holder = document.documentElement.appendChild(Object.assign(document.createElement('aside'), { id: 'panel' }))
  const root = createRoot(holder)
  wide.onchange = () => root.render(wide.matches && <Panel device={device} />)
  root.render(wide.matches && <Panel device={device} />)
}
