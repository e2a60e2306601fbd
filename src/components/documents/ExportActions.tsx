import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../contexts/CoreContext';
import type {ExportControl} from '../../hooks/exportJob';
import type {ExportDelivery} from '../../models/export';
import {AlertRegion} from '../Announcements';
import {Button} from '../Button';
import {Meter} from '../Progress';
import {Text} from '../Text';

const PANEL = 'rounded-card border border-line bg-card p-3';

interface Props<Input> {
  control: ExportControl<Input>;
  /** `undefined` disables the buttons. */
  input: Input | undefined;
  /** Adds a Print button; `input` must build a PDF. */
  printable?: boolean;
  shareLabel?: string;
}

/** The footer of an export: its buttons, its progress with Cancel, or its failure with Retry. */
export function ExportActions<Input>({
  control: {job, lastDelivery, startJob, cancelJob},
  input,
  printable,
  shareLabel,
}: Props<Input>): ReactElement {
  const {t} = useTranslation(['documents', 'common']);
  const format = useFormat();
  const disabled = input === undefined;

  function startExport(delivery: ExportDelivery): void {
    if (input !== undefined) {
      startJob(input, delivery);
    }
  }

  if (job?.status === 'pending') {
    return (
      <View className={`flex-row items-center gap-3 ${PANEL}`}>
        <View className="flex-1 gap-2 pl-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="label">{t('job.pending')}</Text>
            <Text variant="small">
              {format.amount('percent', job.progress * 100)}
            </Text>
          </View>
          <Meter share={job.progress} label={t('job.pending')} />
        </View>
        <Button
          compact
          look="tinted"
          label={t('common:action.cancel')}
          onPress={cancelJob}
        />
      </View>
    );
  }

  if (job?.status === 'failed') {
    return (
      <View className={`gap-3 ${PANEL}`}>
        <AlertRegion announcement={t('job.failed')} className="gap-0.5 px-1">
          <Text variant="label" color="bad">
            {t('job.failed')}
          </Text>
          <Text variant="small">{job.message}</Text>
        </AlertRegion>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            compact
            look="tinted"
            className="grow"
            label={t('common:action.cancel')}
            onPress={cancelJob}
          />
          <Button
            compact
            className="grow"
            label={t('common:action.retry')}
            disabled={disabled}
            onPress={() => startExport(printable ? lastDelivery : 'share')}
          />
        </View>
      </View>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {printable && (
        <Button
          look="card"
          icon={Printer}
          className="grow"
          label={t('job.print')}
          disabled={disabled}
          onPress={() => startExport('print')}
        />
      )}
      <Button
        icon={Share}
        className="grow-[4]"
        label={shareLabel ?? t('common:action.share')}
        disabled={disabled}
        onPress={() => startExport('share')}
      />
    </View>
  );
}
