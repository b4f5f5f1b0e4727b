import fc from 'fast-check'
import { readableHtml } from './readableHtml'

const readable = html => readableHtml(html, 'https://example.org/types/colon')

test.each([
  ['../help?a=1&amp;b=2', 'https://example.org/help?a=1&amp;b=2'],
  ['stages', 'https://example.org/types/stages'],
  ['//other.example/page', 'https://other.example/page'],
  ['HTTPS://other.example/a b', 'https://other.example/a%20b'],
  ['#elsewhere', 'https://example.org/types/colon#elsewhere'],
])('resolves the link %s', (link, address) => {
  expect(readable(`<a href="${link}">text</a>`)).toBe(`<a href="${address}">text</a>`)
})

test.each(['javascript:go()', ' JaVaScRiPt:go()', '&#106;avascript:go()', 'data:text/html,x', 'intent://x', 'http://'])(
  'keeps only the text of the link %s',
  link => {
    expect(readable(`<a href="${link}">text</a>`)).toBe('<a>text</a>')
  },
)

test('a relative link is text when the guide has no web address', () => {
  expect(readableHtml('<a href="/help">text</a>', undefined)).toBe('<a>text</a>')
})

test.each([
  ['comparisons', '<p>count < 50 and heat > 38, or <5</p>', '<p>count &lt; 50 and heat &gt; 38, or &lt;5</p>'],
  ['what changes meaning', '<ol start="3"><li>m<sup>2</sup> <del>no</del></li></ol>', undefined],
  ['an embedded picture', '<img src="data:image/png;base64,AAAA" alt="Chart">', undefined],
  ['a link around a block', '<a href="https://example.org/"><p>All of it</p></a>', undefined],
  ['a link within the text', '<a href="#n">1</a><p id="n">Note</p>', '<a href="#at-n">1</a><p id="at-n">Note</p>'],
  ['text after a script', '<script>if (a<b) x = /="/</script><p>After</p>', '<p>After</p>'],
  ['text after an unclosed script', '<script src="x.js"/><p>After</p>', '<p>After</p>'],
  ['emphasis to its own paragraph', '<p><b><i>One<p>Two <b>2</b>', '<p><b><i>One</i></b><p>Two <b>2</b>'],
])('keeps %s', (_, html, expected) => {
  expect(readable(html)).toBe(expected ?? html)
})

test('a remote picture leaves its description', () => {
  expect(readable('<img src="https://example.org/a.png" alt="A <b> & B">')).toBe(
    '<span class="picture"><b lang="en">Picture not shown</b> A &lt;b&gt; & B</span>',
  )
})

test('a section with nothing to read is empty', () => {
  expect(readable('<p> </p><script>go()</script><img src="https://example.org/pixel.gif">')).toBe('')
})

test('headings start at h2 and skip no level', () => {
  const levels = readable('<h3>A</h3><h5>B</h5><h1>C</h1><h2></h2><h2>D<p>Text').match(/<h\d/g)
  expect(levels).toEqual(['<h2', '<h3', '<h2', '<h3'])
})

test('only a long text has On this page, which leaves out repeated subheadings', () => {
  const partsOf = text =>
    ['One', 'Two', 'Three'].map(name => `<h2>${name}</h2><h3>Key points</h3><p>${text}</p>`).join('')
  const links = html => [...readable(html).matchAll(/href="#(part-\d+)">(\w+)/g)].map(([, id, name]) => `${id} ${name}`)
  expect(links(partsOf('Short.'))).toEqual([])
  expect(links(partsOf('Long. '.repeat(200)))).toEqual(['part-1 One', 'part-3 Two', 'part-5 Three'])
})

test.each(['<h3>', '<h3>Part</h3>', '<h2>', '<style>', '<b>', '<p id=a id=b '])(
  'reads a section that is 300,000 characters of %s',
  piece => {
    const body = readable(`<p>First</p>${piece.repeat(300_000 / piece.length)}<p>Last</p>`)
    expect([body.includes('<p>First</p>'), body.includes('<p>Last</p>'), body.includes('<nav')]).toEqual([
      true,
      true,
      false,
    ])
  },
)

test('no mix of broken markup yields a tag or an attribute that can run or load anything', () => {
  const pieces = `< > " ' = / <!-- --> <script> </script> <style> <svg <iframe <img <a <h2 </h2> <table> <p> </a> x
    src=//e.example/x href=javascript:go() href="#x" id=x alt=" onerror=go() style=color:red &quot; &#60; $& $\``.split(
    /\s+/,
  )
  const markup = fc.array(fc.constantFrom(...pieces, ' ', ' ', ' '), { maxLength: 40, size: 'max' })
  fc.assert(
    fc.property(markup, parts => {
      for (const tag of readable(parts.join('')).match(/<[^>]*>?/g) ?? []) {
        expect(tag).toMatch(
          /^<\/?(a|b|p|h2|div|span|table)( (id|class|role|aria-label|tabindex)="[^"<]*"| href="(#|https:)[^"<]*")*( \/)?>$/,
        )
      }
    }),
    { seed: 8, numRuns: 2000 },
  )
})
