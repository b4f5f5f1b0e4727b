type Section = 'overview' | 'treatment' | 'side_effects' | 'cost' | 'living'

export interface GuideRoutes {
  GuideDetail: { guideId: string; passage?: { section: Section; id: string } }
}
