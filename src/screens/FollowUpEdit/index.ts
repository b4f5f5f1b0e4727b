export { FollowUpEditScreen } from './FollowUpEditScreen'
