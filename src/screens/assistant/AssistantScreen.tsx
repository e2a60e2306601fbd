import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {UnsavedGuard} from '../../components/UnsavedGuard';
import {useChat, useQuestion} from '../../hooks/assistant';
import {Composer} from './components/Composer';
import {ConsentSheet} from './components/ConsentSheet';
import {CreditCounter, OutOfCreditsCard} from './components/Credits';
import {MessageList} from './components/MessageList';
import {SuggestionRow} from './components/Suggestions';

export function AssistantScreen(): ReactElement {
  const {t} = useTranslation('assistant');
  const [draft, setDraft] = useState('');
  const load = useChat();
  const question = useQuestion(text => setDraft(typed => typed || text));
  const {pendingQuestion, isSending, sendQuestion} = question;

  function sendDraft(): void {
    sendQuestion(draft.trim());
    setDraft('');
  }

  const showsSuggestions =
    load.data !== undefined &&
    load.data.messages.length > 0 &&
    draft === '' &&
    !pendingQuestion;
  const footer = (
    <>
      <OutOfCreditsCard />
      {showsSuggestions && (
        <SuggestionRow
          suggestions={load.data.suggestions}
          onAsk={sendQuestion}
        />
      )}
      <Composer
        text={draft}
        isSending={isSending}
        onChangeText={setDraft}
        onSend={sendDraft}
      />
    </>
  );
  return (
    <Screen
      title={t('title')}
      actions={<CreditCounter />}
      footer={footer}
      scrolls={false}>
      <View className="flex-1 px-3">
        <Loaded load={load} skeleton={[64, 280]}>
          {({messages, suggestions}) => (
            <MessageList
              messages={messages}
              suggestions={suggestions}
              question={question}
            />
          )}
        </Loaded>
      </View>
      {question.needsConsent && pendingQuestion !== undefined && (
        <ConsentSheet
          onAgree={() => sendQuestion(pendingQuestion)}
          onClose={question.cancelQuestion}
        />
      )}
      <UnsavedGuard when={draft.trim() !== ''} />
    </Screen>
  );
}
