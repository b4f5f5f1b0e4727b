/** What people commonly count, by key, with other words for each in English and Spanish. */
export const COUNT_WORDS = {
  bowelMovements: 'stools,poo,poop,deposiciones',
  vomiting: 'being sick,throwing up',
  looseStools: 'diarrhea,diarrhoea,diarrea',
  drinks: 'water,fluids,agua',
  urination: 'pee,passing water,orina',
  stomaBag: 'ostomy,colostomy,ileostomy,ostomía',
  hotFlashes: 'hot flushes,bochornos',
}
