export { TaskPage } from './TaskPage'
export { useUnbrokenTask } from './useUnbrokenTask'
