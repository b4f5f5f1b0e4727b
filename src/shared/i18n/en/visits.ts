export const visits = {
  records: 'visits',
  visit: 'Visit',
  finish: 'Finish visit',
  past: 'Past visit',
} as const
