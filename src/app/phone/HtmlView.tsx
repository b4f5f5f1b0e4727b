import { useReducer } from 'react'
import { Platform, useWindowDimensions } from 'react-native'
import { WebView, type WebViewProps } from 'react-native-webview'
import type { HtmlViewProps } from '@/shared/device'

const THE_PAGE_ITSELF = /^about:blank($|#|%23)/
const WEB_LINK = /^https?:\/\//i

// The library hands an address outside this list straight to the system, without asking the app.
const ANY_ORIGIN = ['*']

// A link's preview would load its page without asking the app.
const IOS_PROPS: WebViewProps = { contentMode: 'mobile', dataDetectorTypes: ['none'], allowsLinkPreview: false }

/** Android's web view follows the system's text size by itself. */
function withTextSize(html: string, fontScale: number) {
  const percent = Math.round(fontScale * 100)
  return Platform.OS === 'ios' ? `${html}<style>html { font-size: ${percent}% }</style>` : html
}

export function HtmlView({ html, label, backgroundColor, onOpenLink }: HtmlViewProps) {
  const { fontScale } = useWindowDimensions()
  // The system may end the page's process in the background, which leaves the view blank for good.
  const [restarts, restart] = useReducer((count: number) => count + 1, 0)

  const handleRequest = ({ url }: { url: string }) => {
    if (WEB_LINK.test(url)) {
      onOpenLink(url)
    }
    return THE_PAGE_ITSELF.test(url)
  }

  return (
    <WebView
      key={restarts}
      {...Platform.select({ ios: IOS_PROPS })}
      accessibilityLabel={label}
      source={{ html: withTextSize(html, fontScale) }}
      javaScriptEnabled={false}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={handleRequest}
      onContentProcessDidTerminate={() => restart()}
      onRenderProcessGone={() => restart()}
      style={{ backgroundColor }}
    />
  )
}
