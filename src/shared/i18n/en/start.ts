export const start = {
  title: 'Start here',
  progress: '{{done}} of {{total}} done',
  diagnosis: 'Your diagnosis',
  guide: 'Read your guide',
  numbers: 'Your team’s numbers',
  appointment: 'First appointment',
  questions: 'Questions to ask',
  stepDone: '{{step}}, done',
  dismiss: 'Dismiss Start here',
  dismissed: 'Card dismissed',
} as const
