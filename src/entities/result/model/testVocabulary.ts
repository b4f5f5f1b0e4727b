/** The common tests by key, with what else reports call each in English and Spanish. */
export const TEST_WORDS = {
  neutrophils: 'ANC,neutrophils,neuts,absolute neutrophil count,neutrófilos,RAN',
  whiteCells: 'WBC,white blood cells,white cell count,leukocytes,leucocitos',
  platelets: 'PLT,platelet count,thrombocytes,trombocitos',
  hemoglobin: 'haemoglobin,Hb,Hgb',
  creatinine: 'creat,serum creatinine',
  bilirubin: 'bili,total bilirubin,bilirrubina total',
  alt: 'SGPT,GPT,TGP,ALAT',
  ast: 'SGOT,GOT,TGO,ASAT',
  ldh: 'lactate dehydrogenase,DHL',
  tsh: 'thyrotropin,tirotropina',
  cea: 'carcinoembryonic antigen,antígeno carcinoembrionario',
  psa: 'prostate specific antigen,antígeno prostático,APE',
  afp: 'alpha-fetoprotein,alfafetoproteína',
  ca125: 'CA125',
  ca199: 'CA19-9,CA199',
  ca153: 'CA15-3,CA153',
  mProtein: 'M-spike,paraprotein,componente monoclonal',
  kappa: 'kappa,free kappa',
  lambda: 'lambda,free lambda',
  lightChainRatio: 'free light chain ratio,FLC ratio',
  bcrAbl: 'BCR-ABL',
}

/** Bounds as people spell them out. */
export const SIGN_WORDS = [
  ['≤', /^(≤|<\s*=|=\s*<)/],
  ['≥', /^(≥|>\s*=|=\s*>)/],
  ['<', /^(<|less than|under|below|menor (de|que|a)|menos de|inferior a)/i],
  ['>', /^(>|(greater|more) than|over|above|mayor (de|que|a)|m[aá]s de|superior a)/i],
] as const

/** What a laboratory prints beside a value. */
export const FLAG = /^\(?(LL?|HH?|A|B|low|high|alto|bajo|[*↑↓!]{1,3})\)?$/i

export const RANGE_JOINER = /\s*(?:[-–—−~]|\sto\s|\sa\s)\s*/i
