import type { CaseEvent } from '@consumer-safety/core/api/requests';
import { dayOfEvent } from '@consumer-safety/core/redress/hand-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay, formatInstant } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { themedStyles, useStyles } from '../../ui/theme.ts';
import { dotted } from '../content/describe.ts';
import { strings } from './strings.ts';

export function Timeline({ history, selfTracked }: { history: CaseEvent[]; selfTracked?: boolean }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const styles = useStyles(sheet);
  return (
    <View role="list">
      {history.map((event, index) => {
        const { sequence, status, stage, at, note, dueDate } = event;
        const when = selfTracked ? formatDay(dayOfEvent(event), language) : formatInstant(at, language);
        const latest = index === history.length - 1;
        return (
          <Row key={sequence} role="listitem" gap={14} style={styles.event}>
            <View style={styles.rail}>
              <View style={[styles.dot, latest && styles.latest]} />
              {!latest && <View style={styles.line} />}
            </View>
            <Column gap={2} style={styles.texts}>
              <Text strong={latest}>{dotted(t(status), stage && t(stage))}</Text>
              {note ? <Text variant="detail">{note}</Text> : null}
              <Text variant="caption" color="muted">
                {dotted(when, dueDate && t('due', { day: formatDay(dueDate, language) }))}
              </Text>
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const sheet = themedStyles((colors) => ({
  event: { alignItems: 'stretch' },
  rail: { alignItems: 'center', gap: 6, paddingTop: 6 },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.outline },
  latest: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
  texts: { flex: 1, paddingBottom: 16 },
}));
