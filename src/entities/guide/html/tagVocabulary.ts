const names = (list: string) => list.split(' ')

export const HEADING_TAGS = names('h1 h2 h3 h4 h5 h6')
export const INLINE_TAGS = names('a b strong i em u s del ins sub sup small code q')
export const BLOCK_TAGS = [
  ...HEADING_TAGS,
  ...names('p div hr ul ol li dl dt dd blockquote pre figure figcaption table caption thead tbody tfoot tr th td'),
]

/** Removed tags whose text must not run into its neighbours'. */
export const SET_APART = {
  onItsOwnLine: names(
    'address article aside center details fieldset footer form header iframe legend main nav noscript section summary',
  ),
  bySpaces: names('button input label option select textarea'),
}

/** Our own tag, put around the passage that a search led to. */
export const FOUND_TAG = 'found-passage'
/** What the sanitiser makes of it. */
export const FOUND_START = '<span class="found"'
