import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { type Glyph, Icon } from './icon.tsx';
import { Block, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, TONES, type Tone } from './theme.ts';

interface NoticeProps {
  text: string;
  tone?: Tone;
  glyph?: Glyph;
  /** Buttons that act on it. */
  children?: ReactNode;
}

/** A short remark about what is on the screen. */
export function Notice({ text, tone = 'neutral', glyph = Info, children }: NoticeProps): ReactNode {
  const { ink } = TONES[tone];
  return (
    <Block
      tone={tone}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={{ padding: 12, borderRadius: RADIUS.control }}
    >
      <Row style={{ alignItems: 'flex-start' }}>
        <Icon glyph={glyph} size={20} color={ink} />
        <Text variant="detail" color={ink}>
          {text}
        </Text>
      </Row>
      {children}
    </Block>
  );
}
