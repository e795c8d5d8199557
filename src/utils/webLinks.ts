// Trailing punctuation belongs to the sentence, not to the URL.
const WEB_LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)"'’”])/i;

export const splitWebLinks = (
  text: string,
): {text: string; isLink: boolean}[] =>
  text
    .split(WEB_LINK_PATTERN)
    .map((segment, index) => ({text: segment, isLink: index % 2 === 1}))
    .filter(segment => segment.text !== '');
