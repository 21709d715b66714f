import { StyleSheet, View } from 'react-native';
import Markdown, {
  hasParents,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { Text } from '../../components/text';
import { space } from '../../themes';
import { ListItem } from './ListItem';

const block: RenderFunction = (node, children) => (
  <View key={node.key} style={styles.blocks}>
    {children}
  </View>
);

const list: RenderFunction = (node, children) => (
  <View key={node.key} role="list" style={styles.blocks}>
    {children}
  </View>
);

// The library's own rules know nothing of our fonts, themes or screen readers.
const rules: RenderRules = {
  body: block,
  paragraph: block,
  bullet_list: list,
  ordered_list: list,
  list_item: (node, children, [parent]) => (
    <ListItem
      key={node.key}
      step={parent?.type === 'ordered_list' ? node.index + 1 : undefined}
    >
      {children}
    </ListItem>
  ),
  heading2: (node, children) => (
    <View key={node.key} style={styles.heading}>
      {children}
    </View>
  ),
  textgroup: (node, children, parents) =>
    hasParents(parents, 'heading2') ? (
      <Text key={node.key} variant="button" heading={3}>
        {children}
      </Text>
    ) : (
      <Text key={node.key} variant="row" style={styles.prose}>
        {children}
      </Text>
    ),
  strong: (node, children) => (
    <Text key={node.key} variant="row" weight="bold" style={styles.prose}>
      {children}
    </Text>
  ),
  text: node => node.content,
};

interface GuideMarkdownProps {
  /** Paragraphs, lists, bold and second-level headings. */
  source: string;
}

export function GuideMarkdown({ source }: GuideMarkdownProps) {
  return <Markdown rules={rules}>{source}</Markdown>;
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  heading: { marginTop: space.md },
  prose: { lineHeight: 26 },
});
