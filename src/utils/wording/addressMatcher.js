const SEPARATOR = '[\\s.\\u2010-\\u2015\\u2212-]{0,3}';
const DOMAIN_SUFFIX = 'com|net|org|io|biz|info|ly|app|realtor|realty';

// Every repetition that precedes a required character is bounded, which keeps
// the matching time linear.
const ADDRESS_FORMATS = [
  {
    name: 'an email address',
    expression: /\b[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,4}/g,
  },
  {
    name: 'a link',
    expression: /\b(?:https?:\/\/|www\.)\S{0,500}[\w/]/gi,
  },
  {
    name: 'a link',
    expression: new RegExp(
      `\\b\\w[\\w.-]{0,62}\\.(?:${DOMAIN_SUFFIX})\\b(?:/[\\w/-]*)?`,
      'gi',
    ),
  },
  {
    name: 'a social media handle',
    expression: /\B@[a-z]\w+/gi,
  },
  {
    name: 'a phone number',
    expression: new RegExp(
      `(?:\\+?\\b1${SEPARATOR}\\(?|\\(|\\b)[2-9]\\d{2}\\)?${SEPARATOR}\\d{3}${SEPARATOR}\\d{4}\\b`,
      'g',
    ),
  },
  {
    name: 'a phone number',
    expression: new RegExp(`\\+\\d(?:${SEPARATOR}\\d){8,14}\\b`, 'g'),
  },
];

/** Returns a contactDetails issue for each phone number, email address, link and handle in text. */
export function findAddressIssues(text) {
  return ADDRESS_FORMATS.flatMap(({ name, expression }) =>
    Array.from(text.matchAll(expression), match => ({
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      category: 'contactDetails',
      reason: `It is ${name}, which most MLS rules keep out of public remarks.`,
    })),
  );
}
