import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Chip, ChipGroup} from '../../../components/Chip';
import {RequestFailure} from '../../../components/RequestFailure';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useReportAnswer} from '../../../hooks/assistant';
import {
  REPORT_REASONS,
  type AssistantMessage,
  type ReportReason,
} from '../../../models/assistant';

interface Props {
  message: AssistantMessage;
  onClose(): void;
}

export function ReportSheet({message, onClose}: Props): ReactElement {
  const {t} = useTranslation('assistant');
  const [reason, setReason] = useState<ReportReason>('wrong');
  const report = useReportAnswer();
  const sendReport = (): void =>
    report.mutate({message, reason}, {onSuccess: onClose});
  return (
    <Sheet
      title={t('message.report')}
      onClose={onClose}
      footer={
        <Button
          label={t('report.send')}
          busy={report.isPending}
          onPress={sendReport}
        />
      }>
      <ChipGroup label={t('report.reasonLabel')}>
        {REPORT_REASONS.map(each => (
          <Chip
            key={each}
            role="radio"
            label={t(`report.reason.${each}`)}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </ChipGroup>
      <Text color="muted">{t('report.body')}</Text>
      <RequestFailure error={report.error} onRetry={sendReport} />
    </Sheet>
  );
}
