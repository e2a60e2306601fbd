import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Button} from '../../../components/Button';
import {REPORT_ICONS} from '../../../components/metricIcons';
import {Notice} from '../../../components/Notice';
import {getEmptyReason, groupStates} from '../../../lib/reports/kindStates';
import type {EntryKind} from '../../../models/entryKind';
import {REPORT_TONES, type Report, type ReportId} from '../../../models/report';

interface Props {
  report: Report;
  /** Whether the report has records outside its range. */
  hasHistory: boolean;
  onShowAllTime(): void;
}

const ENTRY_KINDS: Partial<Record<ReportId, readonly LoggableKind[]>> = {
  sleep: ['sleep'],
  activity: ['exercise'],
  vitals: ['pressure', 'glucose'],
  nutrition: ['water'],
  body: ['weight'],
  medication: ['dose'],
  menopause: ['symptom'],
};
type LoggableKind = Extract<
  EntryKind,
  | 'sleep'
  | 'exercise'
  | 'pressure'
  | 'glucose'
  | 'water'
  | 'weight'
  | 'dose'
  | 'symptom'
>;

export function EmptyReport({
  report: {id, states},
  hasHistory,
  onShowAllTime,
}: Props): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const reason = getEmptyReason(states, hasHistory);
  const {limited, restricted, unrecorded} = groupStates(states);
  const noteState = restricted.at(0) ?? limited ?? unrecorded.at(0);
  return (
    <Notice
      icon={REPORT_ICONS[id]}
      color={REPORT_TONES[id]}
      title={t(`empty.title.${reason}`)}
      body={
        reason === 'noData'
          ? t(`empty.source.${id}`)
          : t(`empty.body.${reason}`)
      }>
      {hasHistory && (
        <Button
          look="tinted"
          label={t('empty.showAllTime')}
          onPress={onShowAllTime}
        />
      )}
      {id === 'nutrition' && (
        <Button
          look="tinted"
          label={t('empty.log.meal')}
          onPress={() => navigation.navigate('Meal', {mode: 'text'})}
        />
      )}
      {ENTRY_KINDS[id]?.map(kind => (
        <Button
          key={kind}
          look="tinted"
          label={t(`empty.log.${kind}`)}
          onPress={() => navigation.navigate('LogEntry', {kind})}
        />
      ))}
      {noteState && (
        <View className="-my-1.5 items-center">
          <AccessNote {...noteState} isEmpty={!hasHistory} />
        </View>
      )}
    </Notice>
  );
}
