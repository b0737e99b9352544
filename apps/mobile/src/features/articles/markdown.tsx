import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Block, Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { inOrder } from './in-order.ts';
import { inline } from './markdown-inline.tsx';

// Korean writes ranges with a tilde (1~3일, 5~7일), which GitHub's Markdown would strike out.
const lexer = new Marked({ tokenizer: { del: () => undefined } });

function List({ token }: { token: Tokens.List }): ReactNode {
  const item = ({ tokens }: Tokens.ListItem, index: number): ReactNode => (
    <Row role="listitem" style={{ alignItems: 'flex-start' }}>
      <Text color="muted" strong style={{ flexShrink: 0 }}>
        {token.ordered ? `${Number(token.start) + index}.` : '•'}
      </Text>
      <Column gap={6} style={{ flex: 1 }}>
        {blocks(tokens)}
      </Column>
    </Row>
  );
  return (
    <Column role="list" gap={8}>
      {inOrder(token.items.map(item))}
    </Column>
  );
}

function cell({ header, tokens }: Tokens.TableCell): ReactNode {
  return (
    <Text role={header ? 'columnheader' : 'cell'} variant="detail" color={header ? 'muted' : 'ink'} style={{ flex: 1 }}>
      {inline(tokens)}
    </Text>
  );
}

function Table({ token }: { token: Tokens.Table }): ReactNode {
  const line = { paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: useTheme().colors.line };
  const row = (cells: Tokens.TableCell[]): ReactNode => (
    <Row role="row" gap={12} style={[line, { alignItems: 'flex-start' }]}>
      {inOrder(cells.map(cell))}
    </Row>
  );
  return <View role="table">{inOrder([token.header, ...token.rows].map(row))}</View>;
}

function block(token: MarkedToken): ReactNode {
  switch (token.type) {
    case 'space':
    case 'hr':
    case 'def':
      return null;
    case 'heading':
      return (
        <Text variant="heading" level={3} style={{ marginTop: 10 }}>
          {inline(token.tokens)}
        </Text>
      );
    case 'list':
      return <List token={token} />;
    case 'table':
      return <Table token={token} />;
    case 'blockquote':
      return <Block>{blocks(token.tokens)}</Block>;
    case 'paragraph':
    case 'text':
      return <Text selectable>{inline(token.tokens ?? [token])}</Text>;
    // Raw HTML stays text.
    default:
      return <Text selectable>{token.type === 'code' ? token.text : token.raw.trim()}</Text>;
  }
}

function blocks(tokens: Token[]): ReactNode {
  return inOrder(tokens.map((token) => block(token as MarkedToken)));
}

export function Markdown({ source }: { source: string }): ReactNode {
  return <Column gap={12}>{useMemo(() => blocks(lexer.lexer(source)), [source])}</Column>;
}
