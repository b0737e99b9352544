import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

/** Things to do, in order. */
export function Steps({ steps }: { steps: string[] }): ReactNode {
  return (
    <Column role="list" gap={10}>
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap={10} style={{ alignItems: 'flex-start' }}>
          <Text strong color="accent" style={{ flexShrink: 0 }}>
            {index + 1}
          </Text>
          <Text style={{ flex: 1 }}>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}
