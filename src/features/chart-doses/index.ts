export { useChartDays } from './model/useChartDays'
export { useDoseChart } from './model/useDoseChart'
