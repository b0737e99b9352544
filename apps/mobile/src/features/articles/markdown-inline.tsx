import { decodeHTMLStrict } from 'entities';
import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { openLink } from '../../platform/open-link.ts';
import { useTheme } from '../../ui/theme.ts';
import { toastFailure } from '../../ui/toast.tsx';
import { inOrder } from './in-order.ts';

function Link({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const open = (): void => void openLink(href).catch(() => toastFailure(open));
  // On the web a real anchor is what a keyboard can reach and open.
  const anchor = { href, hrefAttrs: { target: href.startsWith('tel:') ? undefined : '_blank', rel: 'noreferrer' } };
  return (
    <Span
      role="link"
      style={{ color: colors.accent, fontWeight: '600', textDecorationLine: 'underline' }}
      {...(process.env.EXPO_OS === 'web' ? anchor : { onPress: open })}
    >
      {children}
    </Span>
  );
}

function span(token: MarkedToken): ReactNode {
  switch (token.type) {
    case 'strong':
      return <Span style={{ fontWeight: '700' }}>{inline(token.tokens)}</Span>;
    case 'em':
      return <Span style={{ fontStyle: 'italic' }}>{inline(token.tokens)}</Span>;
    case 'link':
      return /^(?:https:\/\/|tel:[\d+-]+$)/i.test(token.href) ? (
        <Link href={token.href}>{inline(token.tokens)}</Link>
      ) : (
        inline(token.tokens)
      );
    case 'br':
      return '\n';
    case 'text':
      return token.tokens ? inline(token.tokens) : decodeHTMLStrict(token.text);
    // A picture would be fetched from a third party, so only its description shows.
    case 'image':
    case 'escape':
    case 'codespan':
      return token.text;
    default:
      return token.raw;
  }
}

export function inline(tokens: Token[]): ReactNode {
  return inOrder(tokens.map((token) => span(token as MarkedToken)));
}
