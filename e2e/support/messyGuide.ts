import { sendJson } from '../../dev/guides/guideServer'

const REMOTE = 'https://tracker.example'
const MARK_AS_RUN = "top.document.title='ran'"
const cells = (tag, word) => Array.from({ length: 9 }, (_, index) => `<${tag}>${word} ${index + 1}</${tag}>`).join('')
const part = name => `<h3>${name}</h3>${`<p>${'These words only make the part long. '.repeat(12)}</p>`.repeat(8)}`

const OVERVIEW = `<!DOCTYPE html><html>
<head><title>Hidden title</title><base href="${REMOTE}/"></head>
<body background="${REMOTE}/paper.png" onload="${MARK_AS_RUN}">
<meta http-equiv="refresh" content="0;url=${REMOTE}/away">
<link rel="stylesheet" href="${REMOTE}/site.css">
<style>@import url(${REMOTE}/more.css); p { display: none }</style>
<script>${MARK_AS_RUN}</script><script src="${REMOTE}/count.js"></script>
<h1>Messy heading</h1>
<p style="color:#111;background:url(${REMOTE}/b.png)" onclick="${MARK_AS_RUN}">Inline colours</p>
<p><font color="black">Old font tag</font></p>
<iframe src="${REMOTE}/video">Frame fallback</iframe>
<object data="${REMOTE}/o"></object><video poster="${REMOTE}/p.png" src="${REMOTE}/v.mp4"></video>
<svg onload="${MARK_AS_RUN}"><image href="${REMOTE}/s.png"/></svg>
<form action="${REMOTE}/join"><label>Form label</label><input name="mail" autofocus><button>Form button</button></form>
<img src="${REMOTE}/colon.png" srcset="${REMOTE}/2x.png 2x" alt="Drawing of the bowel" onerror="${MARK_AS_RUN}">
<p><a href="javascript:${MARK_AS_RUN}">Script link</a>, <a href="../words?id=1&amp;v=2" target="_top">Relative link</a>
and <a href="https://example.com/help" ping="${REMOTE}/ping">Absolute link</a></p>
<p>A count < 50 with heat > 38</p>
<p>${'Unbroken'.repeat(20)}</p>
<pre>${'Preformatted line '.repeat(12)}</pre>
<table width="2000"><tr>${cells('th', 'Column')}</tr><tr>${cells('td', 'Cell')}</tr></table>
</div></main><p><b>Unclosed bold<ul><li>Unclosed item<li>Last item`

/** Every piece of text in the overview, in order. */
export const MESSY_WORDS = [
  'Messy heading Inline colours Old font tag Frame fallback Form label Form button',
  'Picture not shown Drawing of the bowel Script link, Relative link and Absolute link A count < 50 with heat > 38',
  'Unbroken'.repeat(20),
  'Preformatted line '.repeat(12).trim(),
  ...['Column', 'Cell'].flatMap(word => Array.from({ length: 9 }, (_, index) => `${word} ${index + 1}`)),
  'Unclosed bold Unclosed item Last item',
].join(' ')

const REPLIES = {
  index: [{ id: 'messy', title: 'Messy guide', synonyms: [], webUrl: 'https://example.org/types/messy' }],
  messy: {
    reviewedAt: '2026-05-01',
    sections: [
      { key: 'overview', html: OVERVIEW },
      { key: 'treatment', html: ['First part', 'Second part', 'Third part'].map(part).join('') },
    ],
  },
}

export const fromMessyGuide = (name, response) => sendJson(response, JSON.stringify(REPLIES[name]))
