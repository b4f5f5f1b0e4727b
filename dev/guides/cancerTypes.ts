/** One type a line: id, title, other names, summary. Sample text that no clinician has reviewed. */
const TABLE = `
acinic-cell|Acinic cell carcinoma||A slow-growing cancer of the salivary glands.
all|Acute lymphoblastic leukemia|ALL, acute lymphocytic leukemia, blood cancer|A fast-growing cancer of young lymphocytes.
aml|Acute myeloid leukemia|AML, acute myelogenous leukemia, blood cancer|A fast-growing cancer of the marrow’s myeloid cells.
apl|Acute promyelocytic leukemia|APL|A form of acute myeloid leukemia that affects clotting.
adenoid-cystic|Adenoid cystic carcinoma|AdCC|A gland cancer, most often of the head and neck.
adrenal|Adrenal gland cancer|adrenocortical carcinoma|Cancer of a hormone gland above the kidney.
atll|Adult T-cell leukemia/lymphoma|ATLL|A cancer of T cells that is linked to a virus.
ampullary|Ampullary cancer|ampulla of Vater cancer|Cancer where the bile duct meets the small intestine.
anal|Anal cancer|cancer of the anus|Cancer of the short canal at the end of the bowel.
alcl|Anaplastic large cell lymphoma|ALCL|An uncommon lymphoma of T cells.
anaplastic-thyroid|Anaplastic thyroid cancer||A rare, fast-growing cancer of the thyroid.
angiosarcoma|Angiosarcoma|blood vessel cancer|Cancer of the lining of blood or lymph vessels.
appendix|Appendix cancer|appendiceal cancer|Cancer of the small pouch joined to the colon.
astrocytoma|Astrocytoma|glioma|A tumor of star-shaped cells in the brain or spinal cord.
atrt|Atypical teratoid/rhabdoid tumor|ATRT|A rare brain tumor of early childhood.
basal-cell|Basal cell carcinoma|BCC, rodent ulcer, skin cancer|The most common cancer of the skin.
bile-duct|Bile duct cancer|cholangiocarcinoma|Cancer of the tubes that carry bile from the liver.
bladder|Bladder cancer|urothelial carcinoma|Cancer of the organ that holds urine.
bone|Bone cancer|bone sarcoma|Cancer that begins in a bone.
brain-stem|Brain stem glioma|DIPG, diffuse midline glioma|A tumor where the brain joins the spinal cord.
brain|Brain tumor|brain cancer, CNS tumor|A growth of abnormal cells in the brain.
breast|Breast cancer|breast carcinoma|Cancer that starts in breast tissue.
male-breast|Breast cancer in men|male breast cancer|Cancer of the breast tissue behind a man’s nipple.
burkitt|Burkitt lymphoma||A very fast-growing lymphoma of B cells.
unknown-primary|Cancer of unknown primary|CUP, occult primary|Cancer that has spread from a place not yet found.
cervical|Cervical cancer|cancer of the cervix|Cancer of the neck of the womb.
chondrosarcoma|Chondrosarcoma|cartilage cancer|A bone cancer of the cells that make cartilage.
chordoma|Chordoma||A rare tumor of the spine or the base of the skull.
cll|Chronic lymphocytic leukemia|CLL, SLL, blood cancer|A usually slow cancer of B lymphocytes.
cml|Chronic myeloid leukemia|CML, chronic myelogenous leukemia, blood cancer|A usually slow cancer of the marrow’s myeloid cells.
cmml|Chronic myelomonocytic leukemia|CMML|A marrow cancer that makes too many monocytes.
colon|Colon cancer|bowel cancer, colorectal cancer|Cancer of the longest part of the large bowel.
craniopharyngioma|Craniopharyngioma||A slow-growing tumor near the pituitary gland.
ctcl|Cutaneous T-cell lymphoma|CTCL, mycosis fungoides, Sézary syndrome|A lymphoma that begins in the skin.
dfsp|Dermatofibrosarcoma protuberans|DFSP|A slow-growing sarcoma deep in the skin.
desmoid|Desmoid tumor|aggressive fibromatosis|A growth of connective tissue that presses on its neighbors.
dlbcl|Diffuse large B-cell lymphoma|DLBCL|The most common fast-growing lymphoma.
dcis|Ductal carcinoma in situ|DCIS, stage 0 breast cancer|Abnormal cells that stay inside a milk duct.
ependymoma|Ependymoma||A tumor of the lining of the brain’s fluid spaces.
esophageal|Esophageal cancer|cancer of the esophagus, gullet cancer, food pipe cancer|Cancer of the tube from the throat to the stomach.
thrombocythemia|Essential thrombocythemia|ET|A marrow condition that makes too many platelets.
ewing|Ewing sarcoma||A cancer of bone or soft tissue, mostly in young people.
eye-melanoma|Eye melanoma|uveal melanoma, ocular melanoma, eye cancer|Cancer of the pigment cells inside the eye.
fallopian-tube|Fallopian tube cancer||Cancer of a tube between an ovary and the womb.
follicular-lymphoma|Follicular lymphoma||A usually slow lymphoma of B cells.
gallbladder|Gallbladder cancer||Cancer of the small organ that stores bile.
gist|Gastrointestinal stromal tumor|GIST|A sarcoma in the wall of the stomach or bowel.
germ-cell|Germ cell tumor|teratoma|A tumor of the cells that become eggs or sperm.
trophoblastic|Gestational trophoblastic disease|GTD, molar pregnancy, choriocarcinoma|Growths of the tissue that forms the placenta.
glioblastoma|Glioblastoma|GBM, brain cancer|A fast-growing tumor of the brain’s supporting cells.
hairy-cell|Hairy cell leukemia|HCL|A rare, slow leukemia of B cells.
head-and-neck|Head and neck cancer||Cancers of the mouth, nose, throat and voice box.
hepatoblastoma|Hepatoblastoma|childhood liver cancer|A liver cancer of young children.
hodgkin|Hodgkin lymphoma|Hodgkin disease|A lymphoma with large cells called Reed-Sternberg cells.
hypopharyngeal|Hypopharyngeal cancer|throat cancer|Cancer of the lowest part of the throat.
inflammatory-breast|Inflammatory breast cancer|IBC|A breast cancer that makes the skin red and swollen.
lobular|Invasive lobular carcinoma|ILC, lobular breast cancer|Breast cancer that begins in the milk glands.
kaposi|Kaposi sarcoma|KS|A cancer of vessel linings that is linked to a virus.
kidney|Kidney cancer|renal cell carcinoma, RCC|Cancer of an organ that filters the blood.
langerhans|Langerhans cell histiocytosis|LCH|A build-up of one kind of immune cell.
laryngeal|Laryngeal cancer|voice box cancer, larynx cancer, throat cancer|Cancer of the voice box.
leiomyosarcoma|Leiomyosarcoma|LMS|A sarcoma of smooth muscle.
liposarcoma|Liposarcoma||A sarcoma of fat cells.
liver|Liver cancer|hepatocellular carcinoma, HCC, hepatoma|Cancer that begins in the liver’s own cells.
lung-carcinoid|Lung carcinoid tumor|lung NET|A usually slow tumor of hormone cells in the lung.
mantle-cell|Mantle cell lymphoma|MCL|A lymphoma of B cells from the rim of a lymph follicle.
marginal-zone|Marginal zone lymphoma|MALT lymphoma, MZL|A group of slow lymphomas of B cells.
medullary-thyroid|Medullary thyroid cancer|MTC|Cancer of the thyroid cells that make calcitonin.
medulloblastoma|Medulloblastoma||A tumor at the back of the brain, mostly in children.
melanoma|Melanoma|skin cancer, malignant melanoma|Cancer of the cells that give skin its color.
meningioma|Meningioma||A tumor of the layers that cover the brain.
merkel-cell|Merkel cell carcinoma|MCC|A rare, fast-growing cancer of the skin.
mesothelioma|Mesothelioma|asbestos cancer|Cancer of the lining of the lungs or abdomen.
metastatic-breast|Metastatic breast cancer|secondary breast cancer, stage 4 breast cancer|Breast cancer that has spread to other organs.
mouth|Mouth cancer|oral cancer, lip cancer, tongue cancer|Cancer of the lips, tongue, gums or cheeks.
myeloma|Multiple myeloma|plasma cell cancer, bone marrow cancer, blood cancer|Cancer of the marrow cells that make antibodies.
mds|Myelodysplastic syndromes|MDS, myelodysplasia|Conditions in which blood cells fail to mature.
myelofibrosis|Myelofibrosis|MF|A blood cancer that scars the bone marrow.
sinus|Nasal cavity and sinus cancer|nose cancer, paranasal sinus cancer|Cancer in the nose or the air spaces around it.
nasopharyngeal|Nasopharyngeal cancer|NPC|Cancer of the throat behind the nose.
neuroblastoma|Neuroblastoma||A childhood cancer of young nerve cells.
neuroendocrine|Neuroendocrine tumor|NET, carcinoid tumor|A tumor of cells that release hormones.
non-hodgkin|Non-Hodgkin lymphoma|NHL, lymph node cancer|A large family of cancers of the lymph system.
nsclc|Non-small cell lung cancer|NSCLC, lung cancer, lung adenocarcinoma|The most common kind of lung cancer.
olfactory|Olfactory neuroblastoma|esthesioneuroblastoma|A rare cancer high inside the nose.
oligodendroglioma|Oligodendroglioma|glioma|A brain tumor of the cells that insulate nerves.
oropharyngeal|Oropharyngeal cancer|throat cancer, tonsil cancer|Cancer of the throat behind the mouth.
osteosarcoma|Osteosarcoma|osteogenic sarcoma|A cancer of the cells that build bone.
ovarian|Ovarian cancer|cancer of the ovary|Cancer of an organ that holds eggs.
paget|Paget disease of the breast|nipple cancer|A rare cancer of the skin of the nipple.
pancreatic|Pancreatic cancer|cancer of the pancreas|Cancer of the gland behind the stomach.
pancreatic-net|Pancreatic neuroendocrine tumor|islet cell tumor, insulinoma|A tumor of the hormone cells of the pancreas.
parathyroid|Parathyroid cancer||Cancer of a small gland that controls calcium.
penile|Penile cancer|cancer of the penis|Cancer on or in the penis.
ptcl|Peripheral T-cell lymphoma|PTCL|A group of lymphomas of mature T cells.
peritoneal|Peritoneal cancer|cancer of the peritoneum|Cancer of the lining of the abdomen.
pheochromocytoma|Pheochromocytoma and paraganglioma||Tumors that can release adrenaline.
pineal|Pineal region tumor|pineoblastoma|A tumor by a small gland deep in the brain.
pituitary|Pituitary tumor|pituitary adenoma|A growth in the hormone gland under the brain.
pleuropulmonary|Pleuropulmonary blastoma|PPB|A rare chest tumor of early childhood.
polycythemia|Polycythemia vera|PV|A marrow condition that makes too many red cells.
cns-lymphoma|Primary CNS lymphoma|brain lymphoma|A lymphoma that begins in the brain or spinal cord.
prostate|Prostate cancer|prostatic adenocarcinoma|Cancer of the gland below a man’s bladder.
pseudomyxoma|Pseudomyxoma peritonei|PMP|A slow tumor that fills the abdomen with mucus.
rectal|Rectal cancer|bowel cancer, colorectal cancer, cancer of the rectum|Cancer of the last part of the large bowel.
retinoblastoma|Retinoblastoma|childhood eye cancer|A cancer at the back of a young child’s eye.
rhabdomyosarcoma|Rhabdomyosarcoma|RMS|A sarcoma of developing muscle, mostly in children.
salivary|Salivary gland cancer|parotid cancer|Cancer of a gland that makes saliva.
sebaceous|Sebaceous carcinoma|eyelid cancer|A rare cancer of the skin’s oil glands.
small-bowel|Small bowel cancer|small intestine cancer, duodenal cancer|Cancer of the gut between the stomach and the colon.
sclc|Small cell lung cancer|SCLC, lung cancer, oat cell cancer|A fast-growing kind of lung cancer.
soft-tissue|Soft tissue sarcoma||Cancers of muscle, fat, nerves and other soft tissue.
spinal-cord|Spinal cord tumor|spine tumor|A growth in or beside the spinal cord.
squamous-skin|Squamous cell skin cancer|SCC|Cancer of the flat cells at the surface of the skin.
stomach|Stomach cancer|gastric cancer|Cancer that begins in the lining of the stomach.
synovial|Synovial sarcoma||A soft tissue cancer, often near a joint.
mastocytosis|Systemic mastocytosis|mast cell disease|A build-up of mast cells in the marrow and organs.
testicular|Testicular cancer|cancer of the testicle, seminoma|Cancer of a testicle, most often in younger men.
thymus|Thymoma and thymic carcinoma|thymus cancer|Tumors of the gland behind the breastbone.
thyroid|Thyroid cancer|papillary thyroid cancer, follicular thyroid cancer|Cancer of the gland at the front of the neck.
tracheal|Tracheal cancer|windpipe cancer|A rare cancer of the windpipe.
triple-negative|Triple-negative breast cancer|TNBC|Breast cancer that lacks three common receptors.
ureter|Ureter and renal pelvis cancer|upper tract urothelial cancer|Cancer of the passage from a kidney to the bladder.
urethral|Urethral cancer|cancer of the urethra|Cancer of the tube that empties the bladder.
uterine|Uterine cancer|womb cancer, endometrial cancer, cancer of the uterus|Cancer of the lining of the womb.
uterine-sarcoma|Uterine sarcoma|womb sarcoma|Cancer of the muscle of the womb.
vaginal|Vaginal cancer||Cancer of the passage that leads to the cervix.
vulvar|Vulvar cancer|vulval cancer|Cancer of a woman’s outer genitals.
waldenstrom|Waldenström macroglobulinemia|lymphoplasmacytic lymphoma|A slow lymphoma that can thicken the blood.
wilms|Wilms tumor|nephroblastoma, childhood kidney cancer|A kidney cancer of young children.
`

export const CANCER_TYPES = TABLE.trim()
  .split('\n')
  .map(line => {
    const [id = '', title = '', synonyms = '', summary = ''] = line.split('|')
    return { id, title, synonyms: synonyms ? synonyms.split(', ') : [], summary }
  })
