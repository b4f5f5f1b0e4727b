import type { SectionKey } from '@/entities/guide'

type Sections = Record<SectionKey, string>

export const SAMPLE_MARK =
  '<blockquote><strong>Sample text.</strong> No clinician has reviewed it. Do not use it for your care.</blockquote>'

export const GENERAL_SECTIONS: Sections = {
  overview: `
    <h2>Getting a diagnosis</h2>
    <p>Finding out what you have often takes several visits. You may have an examination, blood tests and scans.
    In a biopsy, a small piece of tissue is taken and studied under a microscope.</p>
    <h2>Words you may hear</h2>
    <ul>
      <li><strong>Type</strong> is the kind of cell in which it began.</li>
      <li><strong>Grade</strong> is how unusual the cells look.</li>
      <li><strong>Stage</strong> is how large it is and whether it has spread.</li>
    </ul>`,
  treatment: `
    <h2>Making a plan</h2>
    <p>Your plan depends on the type and stage, your general health and what matters to you. Ask what each
    treatment aims to do, and how long you have to decide.</p>
    <h2>Kinds of treatment</h2>
    <table>
      <thead><tr><th>Treatment</th><th>What it does</th><th>Who leads it</th></tr></thead>
      <tbody>
        <tr><td>Surgery</td><td>Removes a tumor</td><td>A surgeon</td></tr>
        <tr><td>Radiation</td><td>Aims strong rays at one area</td><td>A radiation oncologist</td></tr>
        <tr><td>Medicines</td><td>Reach cells throughout the body</td><td>A medical oncologist</td></tr>
      </tbody>
    </table>
    <p>Not every treatment is used for every cancer.</p>`,
  side_effects: `
    <h2>Before treatment begins</h2>
    <p>Ask your team which side effects to expect, which ones need a call at once, and what number to use at night.</p>
    <h2>What people often notice</h2>
    <p>Nausea, tiredness, mouth sores and hair loss are among the side effects that people ask about most.
    Not everyone has them, and your team can often help.</p>
    <h2>Keeping track</h2>
    <p>A short note each day helps your team to see a pattern. Write down:</p>
    <ul><li>what you felt, and when it began</li><li>how strong it was</li><li>what helped</li></ul>`,
  cost: `
    <h2>What to plan for</h2>
    <p>Besides treatment itself, there may be costs for travel, parking, child care and time away from work.</p>
    <h2>Who can help</h2>
    <p>Many hospitals have a social worker or a financial counselor. You could ask them:</p>
    <ul>
      <li>Which parts of my care will I pay for?</li>
      <li>Does anything need approval first?</li>
      <li>Is there help with medicines or travel?</li>
    </ul>`,
  living: `
    <h2>Day to day</h2>
    <p>Energy and mood can change from one day to the next. People who offer help are often glad of a clear task,
    such as a ride or a meal.</p>
    <h2>For caregivers</h2>
    <p>Taking notes at visits is a real help. You need rest and support too.</p>
    <h2>After treatment</h2>
    <p>Ask for a written summary of your treatment and a plan for follow-up visits.</p>`,
}

export const WRITTEN_SECTIONS: Record<string, Partial<Sections>> = {
  breast: {
    overview: `
      <h2>Where it begins</h2>
      <p>Most breast cancers begin in the <a href="/glossary/duct">ducts</a> that carry milk to the nipple. Others
      begin in the <a href="/glossary/lobule">lobules</a> that make it. Men can have breast cancer too.</p>
      <h2>How it is found</h2>
      <p>Some people notice a lump, or a change in the skin or nipple. Others learn of it from a screening
      mammogram. A <a href="/glossary/biopsy">biopsy</a> confirms the diagnosis.</p>
      <h2>Reading your report</h2>
      <ul>
        <li><strong>ER and PR</strong> say whether hormones help the cells to grow.</li>
        <li><strong>HER2</strong> says whether the cells carry extra amounts of a growth protein.</li>
        <li><strong>Nodes</strong> says whether cells were found in nearby lymph nodes.</li>
      </ul>`,
    treatment: `
      <h2>Surgery</h2>
      <p>A lumpectomy removes the tumor with a rim of healthy tissue. A mastectomy removes the whole breast.
      The surgeon often checks the nearest lymph nodes at the same time.</p>
      <h2>Radiation therapy</h2>
      <p>Radiation often follows a lumpectomy. It is given in short visits over one or more weeks.</p>
      <h2>Medicines</h2>
      <p>Chemotherapy, hormone therapy or targeted therapy may come before or after surgery. The choice rests
      on the stage and on the receptors in your report.</p>`,
  },
  colon: {
    overview: `
      <h2>Where it begins</h2>
      <p>Most colon cancers grow slowly from a <a href="/glossary/polyp">polyp</a>, a small growth on the inner
      lining of the bowel.</p>
      <h2>How it is found</h2>
      <p>A stool test, bleeding or a lasting change in bowel habit may lead to a colonoscopy. The doctor takes a
      biopsy during it, and scans then show whether the cancer has spread.</p>`,
    treatment: `
      <h2>Surgery</h2>
      <p>The surgeon removes the affected length of colon with its lymph nodes, and usually joins the ends.
      Some people need a <a href="/glossary/stoma">stoma</a>, for a while or for good.</p>
      <h2>Chemotherapy</h2>
      <p>Chemotherapy may follow surgery, as tablets, infusions or both. It comes in cycles with rest days between.</p>`,
  },
  nsclc: {
    treatment: `
      <h2>Testing the tumor</h2>
      <p>The biopsy is often tested for gene changes and proteins, which help your team to choose medicines.</p>
      <h2>The options</h2>
      <p>Early cancers may be removed by surgery or treated with focused radiation. Later ones may be treated with
      chemotherapy, immunotherapy or targeted tablets.</p>`,
  },
  prostate: {
    treatment: `
      <h2>Active surveillance</h2>
      <p>Many prostate cancers grow slowly. Your team may offer regular PSA tests, scans and biopsies, and treat
      only if something changes.</p>
      <h2>Surgery, radiation and hormone therapy</h2>
      <p>Each can affect the bladder, the bowel and sex in different ways. Ask how they compare for you.</p>`,
  },
}
