import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RequestFailure} from '../../../components/RequestFailure';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import type {QuestionControl} from '../../../hooks/assistant';
import type {ChatMessage} from '../../../models/assistant';
import {ReplyBubble} from './ReplyBubble';
import {WelcomeCard} from './WelcomeCard';

const styles = StyleSheet.create({
  // The list is inverted, so this keeps a short chat at the top.
  content: {flexGrow: 1, justifyContent: 'flex-end'},
});

interface Props {
  messages: readonly ChatMessage[];
  suggestions: readonly string[];
  question: QuestionControl;
}

function QuestionBubble({text}: {text: string}): ReactElement {
  return (
    <View className="mt-2.5 max-w-[82%] self-end rounded-card bg-accent px-4 py-3">
      <Text color="onAccent" selectable>
        {text}
      </Text>
    </View>
  );
}

function PendingQuestion({
  question,
}: Pick<Props, 'question'>): ReactElement | null {
  const {t} = useTranslation('assistant');
  const {pendingQuestion, isSending, error} = question;
  if (pendingQuestion === undefined) {
    return null;
  }
  return (
    <View className="gap-2.5">
      <QuestionBubble text={pendingQuestion} />
      {isSending && (
        <View
          aria-busy
          className="min-h-12 flex-row items-center gap-2.5 self-start rounded-card bg-card px-4">
          <Text color="muted">{t('pending.working')}</Text>
          <Spinner />
        </View>
      )}
      {error && (
        <Card className="w-[92%]">
          <RequestFailure
            error={error}
            onRetry={() => question.sendQuestion(pendingQuestion)}
          />
          <Button
            compact
            look="tinted"
            label={t('pending.edit')}
            onPress={question.cancelQuestion}
          />
          <Text variant="small">{t('safety.helpPointer')}</Text>
        </Card>
      )}
    </View>
  );
}

export function MessageList({
  messages,
  suggestions,
  question,
}: Props): ReactElement {
  const {t} = useTranslation('assistant');
  const list = useRef<FlatList<ChatMessage>>(null);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const {pendingQuestion, isSending, sendQuestion} = question;
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [isSending],
  );

  const notice = (
    <View className="rounded-card bg-card px-4 py-3">
      <Text variant="small">{t('notice')}</Text>
    </View>
  );
  if (messages.length === 0 && pendingQuestion === undefined) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}>
        <View className="gap-2.5">
          {notice}
          <WelcomeCard suggestions={suggestions} onAsk={sendQuestion} />
        </View>
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={newestFirst}
      keyExtractor={({id}) => id}
      renderItem={({item, index}) =>
        item.role === 'user' ? (
          <QuestionBubble text={item.text} />
        ) : (
          <ReplyBubble
            message={item}
            onAsk={index === 0 && !isSending ? sendQuestion : undefined}
          />
        )
      }
      ListHeaderComponent={<PendingQuestion question={question} />}
      ListFooterComponent={notice}
      contentContainerStyle={styles.content}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
