import { useEffect, useEffectEvent, useState } from 'react'
import { useDevice, type HtmlViewProps } from '@/shared/device'

/** The sandbox runs no script of the page's own. It shares the origin, so that taps can be handled from outside. */
export function HtmlFrame({ html, label, backgroundColor, onOpenLink }: HtmlViewProps) {
  const { system } = useDevice()
  const [page, setPage] = useState<Document | null>(null)

  const handleClick = useEffectEvent((event: MouseEvent) => {
    const address = (event.target as Element).closest('a')?.getAttribute('href')
    if (!address) {
      return
    }
    event.preventDefault()
    if (address.startsWith('#')) {
      const place = page?.getElementById(address.slice(1))
      place?.scrollIntoView()
      place?.focus()
    } else {
      onOpenLink(address)
    }
  })

  useEffect(() => {
    document.fonts.forEach(face => page?.fonts.add(face))
    const listener = (event: MouseEvent) => handleClick(event)
    page?.addEventListener('click', listener)
    return () => page?.removeEventListener('click', listener)
  }, [page])

  return (
    <iframe
      // A frame that loads a second page would add to the browser's history.
      key={html}
      title={label}
      sandbox='allow-same-origin'
      srcDoc={`${html}<style>html { font-size: ${system.fontScale() * 100}% }</style>`}
      onLoad={event => setPage(event.currentTarget.contentDocument)}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0, backgroundColor }}
    />
  )
}
