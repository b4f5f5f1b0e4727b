export const GUIDE_FIELDS = {
  guidePins: [{ id: 'colon', section: 'cost' }],
}
