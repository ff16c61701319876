import { splitLinks } from './links';

test.each([
  ['Ring 0412 345 678, or (08) 9123 4567.', ['tel:0412345678', 'tel:0891234567']],
  ['+61 412 345 678 or 1300 123 456', ['tel:+61412345678', 'tel:1300123456']],
  ['See example.com/a?b=1. Or mail me: jo@example.com', ['https://example.com/a?b=1', 'mailto:jo@example.com']],
  ['https://example.com/0412345678', ['https://example.com/0412345678']],
  ['$1,300,000 or $1300123456 by 02-03-2027, BSB 062-000 12345678', []],
  ['javascript:alert(1) file:///etc/hosts', []],
])('%s', (text, urls) => {
  const parts = splitLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
