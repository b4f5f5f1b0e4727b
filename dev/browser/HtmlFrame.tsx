import type { HtmlViewProps } from '@/shared/device'

export function HtmlFrame({ html, label, backgroundColor }: HtmlViewProps) {
  return (
    <iframe title={label} sandbox='allow-same-origin' srcDoc={html} style={{ flex: 1, border: 0, backgroundColor }} />
  )
}
