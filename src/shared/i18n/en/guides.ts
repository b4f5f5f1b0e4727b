export const guides = {
  records: 'guides',
  pinRecords: 'pinned guides',
  guide: 'Guide',
} as const
