import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getHelpMessage, type HelpTopic} from '../lib/help/helpRules';
import {AlertRegion} from './Announcements';
import {Button} from './Button';
import {Card} from './Card';
import {IconDisc} from './Icon';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface Props {
  topic: HelpTopic;
}

/** The get-help message without a container, for use inside a card or sheet. */
export function HelpText({topic}: Props): ReactElement {
  const {t} = useTranslation();
  const {title, body} = getHelpMessage(topic);
  return (
    <AlertRegion announcement={`${title}. ${body}`} className="flex-row gap-3">
      <IconDisc icon={HeartHandshake} color="caution" size={44} />
      <View className="flex-1 gap-1">
        <Text variant="cardTitle">{title}</Text>
        <Text>{body}</Text>
        <Text variant="small" className="pt-1">
          {t('disclaimer')}
        </Text>
      </View>
    </AlertRegion>
  );
}

export function HelpCard({topic}: Props): ReactElement {
  return (
    <Card>
      <HelpText topic={topic} />
    </Card>
  );
}

/** Shown after an entry that triggers `topic` has been saved. */
export function HelpSheet({
  topic,
  onClose,
}: Props & {onClose(): void}): ReactElement {
  const {t} = useTranslation('log');
  return (
    <Sheet
      title={t('help.saved')}
      onClose={onClose}
      footer={<Button label={t('help.dismiss')} onPress={onClose} />}>
      <HelpText topic={topic} />
    </Sheet>
  );
}
