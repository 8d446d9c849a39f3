import { type ReactNode, useCallback, useState } from 'react';
import { Text } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { useServices } from '../../hooks/useServices';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Heading } from '../common/Heading';
import { LinkFallbackDialog } from '../common/LinkFallbackDialog';
import { markdownParser } from './markdown';

const HEADING_TYPES = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);
const HEADING_STYLE = { marginTop: SPACING.sm };

function mapHeadingTypes<Value>(value: Value): Record<string, Value> {
  return Object.fromEntries(HEADING_TYPES.map((type) => [type, value]));
}

const RULES: RenderRules = {
  ...mapHeadingTypes<RenderFunction>((node, children) => (
    <Heading key={node.key} variant="heading" style={HEADING_STYLE}>
      {children}
    </Heading>
  )),
  // Only the alternative text: loading the image would contact a third party.
  image: (node, children) => <Text key={node.key}>{children}</Text>,
  link: (node, children, _parents, _styles, onLinkPress) => (
    <Text key={node.key} role="link" onPress={() => onLinkPress?.(String(node.attributes.href))}>
      {children}
    </Text>
  ),
};

export function MarkdownText({ source }: { source: string }): ReactNode {
  const styles = useStyles();
  const { linkOpener } = useServices().platform;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const openLink = useCallback(
    (url: string) => {
      linkOpener.openUrl(url).catch(() => setFailedUrl(url));
      // Returning true would make the library open the link too.
      return false;
    },
    [linkOpener],
  );
  return (
    <>
      <Markdown markdownit={markdownParser} rules={RULES} style={styles} onLinkPress={openLink}>
        {source}
      </Markdown>
      {failedUrl !== null && (
        <LinkFallbackDialog
          title="That link didn’t open"
          message="Your phone has no app for it. You can copy it instead:"
          address={failedUrl.replace(/^(mailto|tel):/i, '')}
          onClose={() => setFailedUrl(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => {
  const code = { borderColor: colors.border, backgroundColor: colors.surface };
  const listMarker = { marginLeft: SPACING.xs, color: colors.accent, fontWeight: '700' } as const;
  return {
    ...mapHeadingTypes(TYPOGRAPHY.heading),
    body: { ...TYPOGRAPHY.body, lineHeight: 24, gap: SPACING.sm + SPACING.xs, color: colors.text },
    paragraph: { marginTop: 0, marginBottom: 0 },
    textgroup: { flexShrink: 1 },
    link: { color: colors.accent },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      gap: SPACING.sm,
      marginLeft: 0,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm + SPACING.xs,
      borderLeftWidth: 0,
      borderRadius: RADIUS.input,
      backgroundColor: colors.surfaceTint,
    },
    hr: { backgroundColor: colors.border },
    code_inline: { ...code, padding: 0, borderWidth: 0 },
    code_block: code,
    fence: code,
    table: { borderWidth: 0 },
    tr: { borderColor: colors.border },
    th: { fontWeight: '700' },
  };
});
