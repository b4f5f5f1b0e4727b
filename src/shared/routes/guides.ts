export interface GuideRoutes {
  GuideDetail: { guideId: string }
}
