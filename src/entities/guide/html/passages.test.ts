import { fingerprintOf } from '../model/fingerprint'
import { isLinkLabel, passagesOf } from './passages'
import { readableHtml } from './readableHtml'
import { withoutCode } from './withoutCode'

const passages = html => [...passagesOf(withoutCode(html))]

test.each([
  ['<p>One</p><p>Two <b>2</b><br>more</p>Loose', ['One', 'Two 2 more', 'Loose']],
  [
    '<p>Call if you have:</p><ul><li>fever<li><p>chills</p></ul><p>After</p>',
    ['Call if you have: fever · chills', 'After'],
  ],
  ['<table><tr><td>A</td><td>1</td></tr><tr><td>B</td><td>2</td></tr></table>', ['A · 1', 'B · 2']],
  ['<style>p{}</style><!-- <p>Draft</p> --><script>go()</script><p>Shown</p>', ['Shown']],
  ['<p>n&aacute;useas &amp; &#8805; 38&deg; &lt;b&gt; &#x41;&other;</p>', ['náuseas & ≥ 38° <b> A&other;']],
  ['<p>count < 1 × 10<sup>9</sup>/L and > 0</p>', ['count < 1 × 10^9/L and > 0']],
])('splits %s', (html, texts) => {
  expect(passages(html).map(({ text }) => text)).toEqual(texts)
})

test('a passage has the headings directly above it', () => {
  const found = passages('<p>1</p><h2>A</h2><h3>B</h3><p>2</p><p>3</p><h3>C<p>4')
  expect(found.map(({ headings }) => headings)).toEqual([[], ['A', 'B'], ['A', 'B'], ['C']])
})

test.each([
  ['<p>Read about the many side effects that are listed here:</p><ul><li><a href="/n">Nausea</a></li></ul>', true],
  ['<p>Learn more about <a href="/n">Nausea</a>.</p>', true],
  ['<p>Some drugs cause <a href="/n">nausea</a> for a day or two.</p>', false],
])('%s is a link label: %s', (html, expected) => {
  expect(passages(html).map(isLinkLabel)).toEqual([expected])
})

test('the reader marks the passage with the id, and nothing when the text has since changed', () => {
  const html = '<p>One</p><ul><li>a</li><li>b</li></ul>'
  expect(readableHtml(html, undefined, fingerprintOf('a · b'))).toBe(
    '<p>One</p><ul><li><span class="found" id="passage">a</span></li><li><span class="found">b</span></li></ul>',
  )
  expect(readableHtml(html, undefined, fingerprintOf('a · c'))).toBe(html)
})
