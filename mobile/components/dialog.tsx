import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';

import { useEntrance } from '@/hooks/use-entrance';
import { useFailureText } from '@/hooks/use-failure-text';
import { useT } from '@/i18n';
import { RADIUS, SPACE, themedStyles, type Tone } from '@/theme';

import { Button } from './button';
import { IconBadge, type IconName } from './icon';
import { Overlay } from './layout/overlay';
import { TONE_ICONS } from './notice';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** The main button. Without it the dialog only informs, and has one button. */
  confirm?: string;
  cancel?: string;
}

/** Resolves to true for the main button, false for the other, and undefined if dismissed. */
type Ask = (question: Question) => Promise<boolean | undefined>;

interface OpenQuestion extends Question {
  answer: (confirmed?: boolean) => void;
}

const AskContext = createContext<Ask | null>(null);

export function useDialog(): Ask {
  const ask = useContext(AskContext);
  if (!ask) throw new Error('useDialog needs a DialogProvider above it.');
  return ask;
}

/** For `.catch` on an action outside a form: says why it was not saved. */
export function useFailureDialog(title?: string): (error: unknown) => void {
  const t = useT();
  const ask = useDialog();
  const textOf = useFailureText();
  return (error) =>
    void ask({ tone: 'danger', title: title ?? t('common.form.notSaved'), message: textOf(error) });
}

/** Shows questions one at a time, in the order asked. A double tap asks once. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        const answer = (confirmed?: boolean): void => {
          setQuestions((open) => open.filter((other) => other.answer !== answer));
          resolve(confirmed);
        };
        setQuestions((open) => {
          const repeated = open.some((other) => other.title === question.title);
          if (repeated) resolve(undefined);
          return repeated ? open : [...open, { ...question, answer }];
        });
      }),
    [],
  );
  const [first] = questions;
  return (
    <AskContext value={ask}>
      {children}
      {first && <Dialog key={first.title} {...first} />}
    </AskContext>
  );
}

function Dialog({
  title,
  message,
  icon,
  tone = 'primary',
  confirm,
  cancel,
  answer,
}: OpenQuestion): ReactNode {
  const t = useT();
  const styles = useStyles();
  const entrance = useEntrance(12);
  return (
    <Overlay label={title} placement="center" onClose={() => answer()}>
      <Animated.View style={[styles.dialog, entrance]}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconBadge name={icon ?? TONE_ICONS[tone]} tone={tone} size={56} round />
          <Text variant="heading" level={2} centered>
            {title}
          </Text>
          {message ? (
            <Text color="secondary" centered>
              {message}
            </Text>
          ) : null}
          <View style={styles.buttons}>
            {confirm && <Button label={confirm} tone={tone} onPress={() => answer(true)} />}
            <Button
              label={cancel ?? t(confirm ? 'common.cancel' : 'common.ok')}
              variant={confirm ? 'tinted' : 'filled'}
              tone={confirm ? 'neutral' : 'primary'}
              onPress={() => answer(false)}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: RADIUS.header,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: SPACE.md, padding: SPACE.xl },
  buttons: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.sm },
}));
