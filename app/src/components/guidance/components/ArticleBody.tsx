import { StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { colors, spacing, typography } from '../../../theme';
import { AppText } from '../../ui';

interface ArticleBodyProps {
  markdown: string;
}

const rules: RenderRules = {
  // The default rule gives a heading no role, so screen readers could not skip to it.
  heading2: (node, children) => (
    <AppText key={node.key} role="heading" style={styles.heading2}>
      {children}
    </AppText>
  ),
};

export function ArticleBody({ markdown }: ArticleBodyProps) {
  return (
    <Markdown rules={rules} style={styles}>
      {markdown}
    </Markdown>
  );
}

const listMarker = {
  minWidth: spacing.lg,
  marginLeft: 0,
  marginRight: spacing.sm,
  color: colors.accent,
  fontWeight: '700',
  textAlign: 'center',
} as const;

const styles = StyleSheet.create({
  body: { ...typography.body, lineHeight: 24, color: colors.text },
  heading2: {
    ...typography.subtitle,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
  paragraph: { marginTop: spacing.xs, marginBottom: spacing.sm },
  textgroup: { flexShrink: 1 },
  list_item: { marginVertical: spacing.xs },
  bullet_list_icon: listMarker,
  ordered_list_icon: listMarker,
});
