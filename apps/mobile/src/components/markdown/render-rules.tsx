import { splitLeadingAmount } from '@sorrel/domain';
import { StyleSheet, Text as InlineText, View, type TextStyle, type ViewStyle } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import { FONT_FAMILIES, SPACING } from '../../theme';
import { Divider } from '../divider';
import { Text } from '../text';
import { Link } from './link';
import { ListItem } from './list-item';

const styles = StyleSheet.create({
  blocks: { gap: SPACING.sm },
  bullets: { gap: SPACING.xs },
  quote: { gap: SPACING.sm, paddingLeft: SPACING.lg },
  laterHeading: { marginTop: SPACING.sm },
  tableRow: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  tableCell: { flex: 1 },
  bold: { fontFamily: FONT_FAMILIES.semibold },
});

function createBlockRule(style: ViewStyle): RenderFunction {
  return (node, children) => (
    <View key={node.key} style={style}>
      {children}
    </View>
  );
}

function createInlineRule(style: TextStyle): RenderFunction {
  return (node, children) => (
    <InlineText key={node.key} style={style}>
      {children}
    </InlineText>
  );
}

function hasText(node: ASTNode): boolean {
  // An `inline` node keeps the source of a removed image as its content.
  return node.children.some(hasText) || (node.type !== 'inline' && node.content.trim() !== '');
}

/** `ancestors` starts with the parent. */
function isStartOfBullet(node: ASTNode, ancestors: ASTNode[]): boolean {
  return node.index === 0 && ancestors[2]?.type === 'bullet_list';
}

const renderCode: RenderFunction = (node) => <Text key={node.key}>{node.content.trimEnd()}</Text>;

/** Replaces the library's rules that have fixed colors or use the system font. */
export const RENDER_RULES: RenderRules = {
  body: createBlockRule(styles.blocks),
  blockquote: createBlockRule(styles.quote),
  bullet_list: createBlockRule(styles.bullets),
  ordered_list: createBlockRule(styles.blocks),
  table: createBlockRule({}),
  tr: createBlockRule(styles.tableRow),
  th: createBlockRule(styles.tableCell),
  td: createBlockRule(styles.tableCell),
  strong: createInlineRule(styles.bold),
  code_inline: renderCode,
  code_block: renderCode,
  fence: renderCode,
  hr: (node) => <Divider key={node.key} />,
  paragraph: (node, children) => hasText(node) && <View key={node.key}>{children}</View>,
  link: (node, children) => (
    <Link key={node.key} url={String(node.attributes.href)}>
      {children}
    </Link>
  ),
  list_item: (node, children, [list]) => {
    const number = Number(list?.attributes.start ?? 1) + node.index;
    return (
      <ListItem key={node.key} marker={list?.type === 'ordered_list' ? `${number}.` : '•'}>
        {children}
      </ListItem>
    );
  },
  textgroup: (node, children, [parent]) => {
    if (!parent?.type.startsWith('heading')) {
      return (
        <Text key={node.key} weight={parent?.type === 'th' ? 'semibold' : 'regular'}>
          {children}
        </Text>
      );
    }
    const isMajor = parent.type === 'heading1' || parent.type === 'heading2';
    return (
      <Text
        key={node.key}
        role="heading"
        variant={isMajor ? 'heading' : 'body'}
        weight="semibold"
        style={parent.index > 0 && styles.laterHeading}
      >
        {children}
      </Text>
    );
  },
  text: (node, _children, ancestors) => {
    if (!isStartOfBullet(node, ancestors)) return node.content;
    const { amount, remainder } = splitLeadingAmount(node.content);
    return (
      <InlineText key={node.key}>
        <InlineText style={styles.bold}>{amount}</InlineText>
        {remainder}
      </InlineText>
    );
  },
};
