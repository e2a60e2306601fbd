import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipGroup} from '../../../components/Chip';
import {FigureText} from '../../../components/Figures';
import {TimeField} from '../../../components/forms/DateField';
import {MomentField} from '../../../components/forms/MomentField';
import {IconDisc} from '../../../components/Icon';
import {getMetricIcon} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useRecentOwnSamples} from '../../../hooks/log';
import {useEntryForm} from '../../../hooks/useEntryForm';
import {totalMinutes} from '../../../lib/calendar/spans';
import {getEntryKindName} from '../../../lib/log/entryKinds';
import {
  copyClockTimes,
  getSleepSpan,
  SLEEP_FORM,
} from '../../../lib/log/forms/sleepForm';
import {findLastNight} from '../../../lib/log/suggestions';
import {FormFrame, type FormProps} from './FormFrame';

export function SleepForm(props: FormProps): ReactElement {
  const {t} = useTranslation(['log', 'common']);
  const format = useFormat();
  const form = useEntryForm(SLEEP_FORM, props);
  const {draft, errors, update} = form;
  const span = getSleepSpan(draft, format.calendar);
  const lastNight = findLastNight(useRecentOwnSamples('sleep').data ?? []);
  return (
    <FormFrame {...props} title={getEntryKindName('sleep')} form={form}>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconDisc icon={getMetricIcon('sleep')} color="sleep" size={48} />
        <View className="flex-1">
          <FigureText
            size="title"
            figure={format.figure('duration', totalMinutes([span]))}
          />
          <Text variant="small">
            {t('common:date.range', {
              from: format.moment(span.start),
              to: format.moment(span.end),
            })}
          </Text>
        </View>
      </View>
      {lastNight && !props.original && (
        <ChipGroup>
          <Chip
            icon={History}
            label={t('sleep.repeat', {
              from: format.time(lastNight.start),
              to: format.time(lastNight.end),
            })}
            onPress={() =>
              update(copyClockTimes(lastNight, draft, format.calendar))
            }
          />
        </ChipGroup>
      )}
      <TimeField
        label={t('sleep.fellAsleep')}
        value={draft.asleepMinute}
        error={errors.asleepMinute}
        onChange={asleepMinute => update({asleepMinute})}
      />
      <MomentField
        dateLabel={t('sleep.wakeDate')}
        timeLabel={t('sleep.wakeTime')}
        value={draft.time}
        error={errors.time}
        onChange={time => update({time})}
      />
    </FormFrame>
  );
}
