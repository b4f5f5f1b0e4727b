import { fold } from '@/shared/lib'

/** Each name, with other words that people use for it. */
const COMMON: Record<string, string> = {
  Fatigue: 'tiredness exhausted',
  Nausea: 'sickness queasy',
  Pain: 'ache',
  Neuropathy: 'numbness tingling pins and needles',
  'Loss of appetite': 'eating',
  Constipation: 'constipated',
  Diarrhea: 'diarrhoea',
  'Trouble sleeping': 'insomnia',
  'Mouth sores': 'ulcers mucositis',
  Vomiting: 'sickness throwing up',
  Anxiety: 'anxious worry',
  'Low mood': 'depression sadness',
  'Shortness of breath': 'breathless breathing',
  'Trouble concentrating': 'memory chemo brain fog',
  'Sore hands or feet': 'hand-foot',
  Dizziness: 'dizzy',
  Headache: '',
  'Hot flashes': 'hot flushes sweats',
  Rash: 'skin',
  Itching: 'itchy',
  Swelling: 'swollen lymphedema lymphoedema',
  Cough: '',
  'Taste changes': '',
  'Dry mouth': '',
  'Trouble swallowing': '',
}

const OTHER_WORDS = new Map(Object.entries(COMMON).map(([name, words]) => [fold(name), words]))

/** The user's own names and then common ones, narrowed by what has been typed so far. */
export function suggestNames(own: readonly string[], typed = ''): string[] {
  const taken = new Set(own.map(fold))
  const wanted = fold(typed)
  return [...own, ...Object.keys(COMMON).filter(name => !taken.has(fold(name)))].filter(name =>
    ` ${fold(name)} ${OTHER_WORDS.get(fold(name)) ?? ''}`.includes(` ${wanted}`),
  )
}
