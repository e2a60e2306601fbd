import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {AnswerLink} from '../../../data/assistant/answerDetail';
import {useAnswerLink} from '../../../hooks/assistant';
import {getReportName} from '../../../lib/reports/names';
import type {
  AssistantMessage,
  QuestionPayload,
} from '../../../models/assistant';
import {ReportSheet} from './ReportSheet';
import {SentSheet} from './SentSheet';

interface Props {
  message: AssistantMessage;
  payload: QuestionPayload;
}

function LinkChip({link}: {link: AnswerLink}): ReactElement {
  const {t} = useTranslation('assistant');
  const navigation = useNavigation();
  function openLink(): void {
    if (link.screen === 'Report') {
      navigation.navigate('Report', {id: link.id, period: link.period});
    } else if (link.screen === 'Goals') {
      navigation.navigate('Tabs', {screen: 'Goals'}, {pop: true});
    } else {
      navigation.navigate(link.screen);
    }
  }
  const name =
    link.screen === 'Report'
      ? getReportName(link.id)
      : t(`message.screen.${link.screen}`);
  return <Chip label={t('message.open', {name})} onPress={openLink} />;
}

export function AnswerActions({message, payload}: Props): ReactElement {
  const {t} = useTranslation('assistant');
  const link = useAnswerLink(payload.results[0]);
  const [openSheet, setOpenSheet] = useState<'sent' | 'report'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <View className="flex-row items-end">
      <View className="flex-1">
        <ChipGroup>
          {link && <LinkChip link={link} />}
          <Chip
            color="ink"
            label={t('message.sent')}
            onPress={() => setOpenSheet('sent')}
          />
          {message.isReported && (
            <Text variant="caption">{t('message.reported')}</Text>
          )}
        </ChipGroup>
      </View>
      {!message.isReported && (
        <Touchable
          aria-label={t('message.report')}
          onPress={() => setOpenSheet('report')}
          className="-my-1.5 -mr-3 h-11 w-11 items-center justify-center">
          <Icon icon={Flag} color="muted" size={16} />
        </Touchable>
      )}
      {openSheet === 'sent' && (
        <SentSheet payload={payload} onClose={closeSheet} />
      )}
      {openSheet === 'report' && (
        <ReportSheet message={message} onClose={closeSheet} />
      )}
    </View>
  );
}
