import { MarkdownIt } from 'react-native-markdown-display';

const ALLOWED_LINK_PATTERN = /^(https:\/\/|mailto:|tel:)/i;
const SUMMARY_SOURCE_LENGTH = 1000;

interface Token {
  type: string;
  content: string;
  children: Token[] | null;
}

/** The part of markdown-it that is used here; the package ships no types. */
interface MarkdownParser {
  validateLink: (url: string) => boolean;
  parse: (source: string, environment: object) => Token[];
}

const createParser = MarkdownIt as (options: object) => MarkdownParser;

/** Leaves HTML, and links to any other scheme than the allowed ones, as text. */
export const markdownParser = createParser({ html: false, linkify: true });
markdownParser.validateLink = (url) => ALLOWED_LINK_PATTERN.test(url);

/** The first paragraph of `body`, without its formatting. */
export function extractSummary(body: string): string {
  const tokens = markdownParser.parse(body.slice(0, SUMMARY_SOURCE_LENGTH), {});
  const paragraph = tokens.find((_token, index) => tokens[index - 1]?.type === 'paragraph_open');
  return (paragraph?.children ?? [])
    .map(({ type, content }) => (type.endsWith('break') ? ' ' : content))
    .join('');
}
