import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {describeResults} from '../../../lib/assistant/wording/describeResult';
import type {QuestionPayload} from '../../../models/assistant';

interface Props {
  payload: QuestionPayload;
  onClose(): void;
}

function SentPart({label, text}: {label: string; text: string}): ReactElement {
  return (
    <View className="gap-1 rounded-lg bg-inset p-3">
      <Text variant="smallLabel" color="muted">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

export function SentSheet({payload, onClose}: Props): ReactElement {
  const {t} = useTranslation('assistant');
  const [showsJson, setShowsJson] = useState(false);
  return (
    <Sheet title={t('message.sent')} onClose={onClose}>
      <SentPart label={t('sent.question')} text={payload.question} />
      <SentPart label={t('sent.figures')} text={describeResults(payload)} />
      <Text variant="small">{t('sent.settings')}</Text>
      <Button
        compact
        look="tinted"
        label={t(showsJson ? 'sent.hide' : 'sent.show')}
        onPress={() => setShowsJson(!showsJson)}
      />
      {showsJson && (
        <Text variant="caption" selectable>
          {JSON.stringify(payload, undefined, 4)}
        </Text>
      )}
    </Sheet>
  );
}
