import Markdown, { MarkdownIt } from '@ronradtke/react-native-markdown-display';
import type { ReactNode } from 'react';

import { colors, spacing, typography } from '@/theme';

// Model output is untrusted, so links, images and HTML stay plain text.
const parser = new MarkdownIt('zero').enable(['emphasis', 'escape', 'heading', 'list', 'newline']);

const strongText = {
  ...typography.bodyStrong,
  lineHeight: typography.body.lineHeight,
  fontWeight: 'normal',
} as const;
const markdownStyles = {
  body: { ...typography.body, color: colors.text, gap: spacing.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: strongText,
  bullet_list_icon: { marginLeft: 0, color: colors.accent },
  ordered_list_icon: { marginLeft: 0, color: colors.accent },
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, strongText])),
};

/** Markdown that the language model wrote. */
export function ModelText({ text }: { text: string }): ReactNode {
  return (
    <Markdown markdownit={parser} style={markdownStyles}>
      {text}
    </Markdown>
  );
}
