// Model-written, and reviewed by no clinician. These words steer the search, and are never shown.

export const JOINING_WORDS = 'a an and in of on or the with de del el en la las los y'

/** With one of these, what was typed is a complaint and not the name of a cancer. */
export const SYMPTOM_WORDS = `ache aching achy anemia bleed bleeding blister bloated bloating blurred blurry bruise
  bruising burn burning chills clot constipation cough cramp diarrhea discharge dizzy dry dryness fatigue fever fog
  headache hoarse hurt hurting infection itch itching itchy loss losing lump nausea numb numbness pain painful peeling
  rash redness sick sore soreness spasm stiff swelling swollen sweat tender thinning thrush tingling tired ulcer upset
  vomiting weak weakness ardor bulto caida cansancio comezon diarrea dolor dolores duele fiebre hinchazon llaga mareo
  perdida picazon sangrado sarpullido seca sequedad tos vomito`

/** With one of these, or a word ending in "oma", what was typed is about a diagnosis. */
export const DIAGNOSIS_WORDS =
  'cancer tumor tumores leukemia leucemia neoplasm malignant metastatic stage estadio etapa syndrome disease'

/** Abbreviations of cancers that are also plain words, as in "sleepy all day". */
export const PLAIN_WORDS = 'all cup men net nut pet'

/** Everyday names for a guide whose title has the word on the left. */
export const EVERYDAY_NAMES: Record<string, string[]> = {
  oral: ['mouth cancer', 'tongue cancer', 'gum cancer'],
  oropharyngeal: ['throat cancer', 'tonsil cancer', 'base of tongue cancer'],
  laryngeal: ['voice box cancer'],
  esophageal: ['gullet cancer', 'food pipe cancer'],
  colon: ['bowel cancer'],
  rectal: ['bowel cancer'],
  colorectal: ['bowel cancer'],
  endometrial: ['womb cancer'],
  nervous: ['brain tumor'],
  intraocular: ['eye cancer'],
}
