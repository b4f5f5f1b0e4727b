import type { ComponentType } from 'react'
import type { LabelKey } from '@/shared/i18n'
import type { ScreenProps, StackParams } from '@/shared/routes'

/** The screens that cover the tabs. One with no title sets its own. */
export type ScreenTable = {
  [Name in Exclude<keyof StackParams, 'Welcome' | 'Tabs'>]: [screen: ComponentType<ScreenProps<Name>>, title?: LabelKey]
}
