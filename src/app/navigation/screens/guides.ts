import { GuideDetailScreen } from '@/screens/GuideDetail'
import type { ScreenTable } from './table'

export const GUIDE_SCREENS = {
  GuideDetail: [GuideDetailScreen, 'guides.guide'],
} satisfies Partial<ScreenTable>
