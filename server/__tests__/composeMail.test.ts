import { composeMail } from '../src/mail/composeMail';

test('every field is verbatim in the text part and escaped in the HTML part', () => {
  const markup = '<b>Cats & Dogs</b>';
  const { text, html } = composeMail(
    { name: markup, address: 'hello@example.org' },
    {
      to: 'rider@example.org',
      subject: markup,
      heading: markup,
      highlight: markup,
      paragraphs: [markup],
    },
  );
  const countOccurrences = (content, part) => content.split(part).length - 1;
  expect(countOccurrences(text, markup)).toBe(4);
  expect(countOccurrences(html.split('<body')[1], '&lt;b&gt;Cats &amp; Dogs&lt;/b&gt;')).toBe(4);
  expect(html).not.toMatch(/<b>|<img|https?:/);
});
