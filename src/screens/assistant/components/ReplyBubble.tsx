import PhoneCall from 'lucide-react-native/icons/phone-call';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconDisc} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {AssistantMessage} from '../../../models/assistant';
import {AnswerActions} from './AnswerActions';
import {AnswerFigure} from './AnswerFigure';
import {EmphasisedText} from './EmphasisedText';
import {SuggestionList} from './Suggestions';

interface Props {
  message: AssistantMessage;
  /** Without it, the message's suggested questions are hidden. */
  onAsk?: (question: string) => void;
}

/** A built-in answer has a paragraph for each result, and each result's chart follows its paragraph. */
function ReplyBody({
  message: {text, payload},
}: Pick<Props, 'message'>): ReactElement {
  if (!payload || payload.isOpen) {
    return <EmphasisedText text={text} />;
  }
  const paragraphs = text.split('\n\n');
  const texts =
    paragraphs.length === payload.results.length ? paragraphs : [text];
  return (
    <>
      {payload.results.map((result, index) => (
        <Fragment key={index}>
          {index < texts.length && <EmphasisedText text={texts[index]} />}
          <AnswerFigure result={result} payload={payload} />
        </Fragment>
      ))}
    </>
  );
}

export function ReplyBubble({message, onAsk}: Props): ReactElement {
  const {t} = useTranslation('assistant');
  const {kind, payload, suggestions, creditsUsed} = message;
  const isEmergency = kind === 'emergency';
  return (
    <View
      className={`mt-2.5 w-[92%] min-w-[296px] gap-3 rounded-card bg-card p-4 ${isEmergency ? 'border-2 border-bad' : ''}`}>
      {isEmergency && (
        <View className="flex-row items-center gap-2.5">
          <IconDisc icon={PhoneCall} color="bad" />
          <Text variant="cardTitle" className="flex-1">
            {t('message.emergency')}
          </Text>
        </View>
      )}
      <ReplyBody message={message} />
      {suggestions && onAsk && (
        <SuggestionList suggestions={suggestions} onAsk={onAsk} />
      )}
      {creditsUsed === 0 && !isEmergency && (
        <Text variant="caption">{t('credits.free')}</Text>
      )}
      {payload && <AnswerActions message={message} payload={payload} />}
    </View>
  );
}
