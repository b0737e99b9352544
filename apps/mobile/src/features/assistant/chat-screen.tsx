import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type ScrollView, TextInput, View } from 'react-native';
import { addMessage, chat } from '../../data/chat.ts';
import { loadLanguageTools, useLanguageTools } from '../../data/content/load-language-tools.ts';
import { useStored } from '../../data/storage/stored.ts';
import { today } from '../../data/today.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { IconButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { Text, useTextStyle } from '../../ui/text.tsx';
import { RADIUS, themedStyles, useStyles, useTheme } from '../../ui/theme.ts';
import { toastFailure } from '../../ui/toast.tsx';
import { Actions } from './actions.tsx';
import { Bubble, Reply } from './reply.tsx';
import { strings } from './strings.ts';
import { type Turn, turnsOf } from './turns.ts';

const MAX_MESSAGE_LENGTH = 1000;

export function ChatScreen(): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const styles = useStyles(sheet);
  const navigator = useNavigator();
  const tools = useLanguageTools();
  const thread = useRef<ScrollView>(null);
  const { fontSize, color } = useTextStyle('body');
  const [typed, setTyped] = useState('');
  const stored = useStored(chat);
  const [fresh, setFresh] = useState<Turn[]>([]);
  const earlier = useMemo(
    () => (tools && stored ? turnsOf(stored, tools.planAnswer, language) : []),
    [tools, stored, language],
  );
  // A new turn shows at once and as it was first answered, whether or not it could be saved.
  const turns = [...earlier.filter(({ at }) => !fresh.some((turn) => turn.at === at)), ...fresh];

  async function send(): Promise<void> {
    if (typed.trim() === '') return;
    const { planAnswer } = await loadLanguageTools();
    const previous = turns.at(-1)?.plan.answer;
    const plan = planAnswer(typed, language, today(), previous);
    const at = Date.now();
    setTyped('');
    setFresh((all) => [...all, { at, plan }]);
    // Thirteen digits may be a resident number, so a code is not kept.
    if (plan.answer.kind === 'code') navigator.push('Check', { unlisted: { code: plan.answer.code } });
    else await addMessage({ at, text: plan.kept }).catch(() => undefined);
  }

  async function clear(): Promise<void> {
    await chat.clear();
    setFresh([]);
  }

  return (
    <Screen
      title={t('title')}
      actions={turns.length > 0 && <IconButton glyph={Eraser} color="muted" label={t('clear')} onPress={clear} />}
      footer={
        <>
          {/* No rule knows every wording of an emergency. */}
          <Text variant="caption" color="muted" centered>
            {t('standing')}
          </Text>
          <Row>
            <TextInput
              aria-label={t('field')}
              placeholder={t('field')}
              placeholderTextColor={useTheme().colors.muted}
              maxLength={MAX_MESSAGE_LENGTH}
              returnKeyType="send"
              submitBehavior="submit"
              style={[styles.input, { fontSize, color }]}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={() => send().catch(() => toastFailure(send))}
            />
            <IconButton glyph={ArrowUp} color="onAccent" label={t('send')} style={styles.send} onPress={send} />
          </Row>
        </>
      }
    >
      <Page ref={thread}>
        <Column gap={8}>
          <Bubble text={t('greeting')} />
          {turns.length === 0 && <Actions actions={['check', 'form', 'requests']} language={language} />}
        </Column>
        {turns.map(({ at, plan }, index) => (
          // The question goes to the top, so that a long answer is read from its start.
          <Column
            key={at}
            gap={12}
            role="log"
            onLayout={({ nativeEvent }) =>
              index === turns.length - 1 && thread.current?.scrollTo({ y: nativeEvent.layout.y })
            }
          >
            <View style={styles.question}>
              <Text color="onAccent">{plan.kept || t('removed')}</Text>
            </View>
            <Reply plan={plan} />
            {index === turns.length - 1 && plan.answer.kind !== 'emergency' && (
              <Actions actions={['check', 'form', 'requests']} language={language} />
            )}
          </Column>
        ))}
      </Page>
    </Screen>
  );
}

const sheet = themedStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    marginLeft: 40,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.block,
    borderTopRightRadius: 4,
    backgroundColor: colors.accent,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: 16, borderRadius: 24, backgroundColor: colors.fill },
  send: { width: 48, height: 48, borderRadius: 24, backgroundColor: colors.accent },
}));
