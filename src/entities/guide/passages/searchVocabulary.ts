// Model-written, and reviewed by no clinician or translator. These words steer the search, and are never shown.

/** Left out of both the guides' text and what is typed. */
export const FILLER_WORDS = {
  en: `a about after again also am an and any are as at be because been before being but by can cannot cant could did
    didnt do does doesnt doing dont during each for from gonna had has have having he her here him his how i if im in
    into is isnt it its ive just may me might more most much must my no not now of off on only or other our out over
    please really she should so some still such than that the their them then there these they this those through to too
    up us very was we were what whats when where whether which while who whom why will with wont would you your`,
  es: `a al algo ante antes como con cual cuales cuando cuanto de del desde despues donde durante e el ella ellos en entre
    era es esa ese eso esta estan estas este esto estos estoy fue ha hace han hasta hay he la las le les lo los mas me
    mi mis mucha mucho muy ni no nos o otra otras otro otros para pero por porque puede pueden puedo que quien se ser si
    sin sobre son soy su sus tambien te tengo tiene tienen tu u un una unas uno unos usted y ya yo`,
}

/** Typed around what is really being asked. They only affect the order. */
export const ASKING_WORDS = {
  en: `all always bad best cancer cause cure dad deal ease feel find get getting go going good got happen help husband
    information keep know like long lot make manage mean mom mum near need normal often option patient people person problem
    relieve remedy take thing time tip trouble use want way wife`,
  es: `ayuda ayudar cancer causa consejo esposa esposo hacer informacion mejor necesito normal paciente persona problema
    quiero remedio saber siento significa tiempo`,
}

const BRAND_NAMES = `
  adriamycin, red devil > doxorubicin
  alimta > pemetrexed
  arimidex > anastrozole
  aromasin > exemestane
  avastin > bevacizumab
  casodex > bicalutamide
  cytoxan > cyclophosphamide
  decadron > dexamethasone
  eloxatin > oxaliplatin
  erbitux > cetuximab
  faslodex > fulvestrant
  femara > letrozole
  gemzar > gemcitabine
  gleevec, glivec > imatinib
  herceptin > trastuzumab
  ibrance > palbociclib
  imbruvica > ibrutinib
  imfinzi > durvalumab
  keytruda > pembrolizumab
  lupron, eligard > leuprolide
  lynparza > olaparib
  nolvadex > tamoxifen
  opdivo > nivolumab
  perjeta > pertuzumab
  revlimid > lenalidomide
  rituxan, mabthera > rituximab
  tagrisso > osimertinib
  tarceva > erlotinib
  taxol, abraxane > paclitaxel
  taxotere > docetaxel
  tecentriq > atezolizumab
  temodar > temozolomide
  velcade > bortezomib
  xeloda > capecitabine
  xtandi > enzalutamide
  yervoy > ipilimumab
  zoladex > goserelin
  zytiga > abiraterone
  5fu > fluorouracil`

/** One meaning a line. Any of its wordings, when typed, also finds those after the ">". */
export const EVERYDAY_WORDS = {
  en: `${BRAND_NAMES}
    chemo > chemotherapy
    radiotherapy > radiation therapy
    operation > surgery
    meds, medication > medicine, drug
    jab > shot, injection
    cat scan > ct scan
    side affect > side effect
    mets > metastasis, metastatic
    come back, relapse > recur, recurrence, come back
    queasy, feel sick, nauseous, nauseated > nausea
    throw up, threw up, puke > vomit
    exhausted, worn out > fatigue, tired, tiredness
    loose stool, loose motion, runny stool > diarrhea
    poo, poop > stool, bowel movement
    pee, wee > urine, urinate
    leak urine > incontinence
    belly, tummy > abdomen, abdominal
    bald, hair fall > hair loss, loss of hair, lose hair, alopecia
    mouth ulcer > mouth sore, sore in mouth, mucositis
    pins and needles > neuropathy, numbness, tingling
    puffy > swelling, swollen, edema
    hurt, ache > pain
    hot flush > hot flash
    breathless > shortness of breath, trouble breathing, dyspnea
    insomnia, sleepless > trouble sleeping, sleep problem
    chemo brain, brain fog, forgetful > memory, concentration
    hungry, hunger > appetite
    itchy > itching
    low white blood cell, low white count, low wbc > neutropenia, low white blood cell
    low platelet > thrombocytopenia, low platelet
    low red blood cell, low hemoglobin > anemia
    impotent > erectile dysfunction, impotence, erection
    scared, frightened, anxious > fear, afraid, anxiety, worry
    sad > depression, sadness
    kid > child, children
    male > men, male
    female > women, female
    afford, money, price > cost, pay, financial`,
  es: `${BRAND_NAMES}
    quimio > quimioterapia
    radiacion > radioterapia, radiacion
    operacion, operar > cirugia
    medicina, pastilla, farmaco > medicamento, medicina
    asco, ganas de vomitar > nausea
    vomitar > vomito
    cansado, agotado > cansancio, fatiga
    pelo > cabello, pelo
    calvo, calvicie, cae el pelo, cae el cabello, caida del pelo > caida del cabello, perdida del cabello, alopecia
    afta > llaga
    hormigueo, adormecido > entumecimiento, hormigueo, neuropatia
    hinchado > hinchazon, edema
    duele, doler > dolor
    panza, barriga > abdomen
    calentura > fiebre
    hambre > apetito
    insomnio > dormir, sueno
    triste > depresion, tristeza
    dinero, precio > costo, pagar`,
}
