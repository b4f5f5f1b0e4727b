import { use, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { CoveredContext } from './layers'

/** Has VoiceOver or TalkBack say a message when it appears. */
export function useAnnouncement(message: string | undefined) {
  const covered = use(CoveredContext)
  useEffect(() => {
    if (message && !covered) {
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message, covered])
}
