import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {TrainingFit} from '../../../lib/plan/fitTraining';
import type {
  PlanProposal,
  TrainingProfile,
} from '../../../lib/plan/planProposal';
import {explainProposal} from '../../../lib/plan/planText';
import {hasPregnancyLimits} from '../../../lib/plan/restrictions';
import {describeTarget} from '../../../lib/plan/sessionText';
import {SessionSummary} from './SessionRow';
import {VolumeBar} from './VolumeBar';
import {VolumeHeadline} from './VolumeHeadline';

function HistoryChart({weeks}: Pick<TrainingFit, 'weeks'>): ReactElement {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const maxMinutes = Math.max(...weeks.map(({minutes}) => minutes));
  const labels = weeks.map(({exclusion, minutes}) =>
    exclusion ? t(`setup.exclusion.${exclusion}`) : format.number(minutes),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('setup.history', {values: format.list(labels)})}
      className="gap-1">
      <View className="flex-row items-end">
        {weeks.map(({from, minutes}, index) => (
          <View key={from} className="flex-1 items-center gap-0.5">
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.2}
              className="text-center">
              {labels[index]}
            </Text>
            <VolumeBar
              minutes={minutes}
              filledMinutes={minutes}
              maxMinutes={maxMinutes}
            />
          </View>
        ))}
      </View>
      <View className="flex-row">
        {weeks.map(({from}) => (
          <Text
            key={from}
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center">
            {format.date(from)}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface ProposalCardProps {
  profile: TrainingProfile;
  proposal: PlanProposal;
  /** Charts the weeks that the plan was fitted to, which lie outside the free history. */
  showsHistory?: boolean;
}

/** The plan's size and the reason for it. */
export function ProposalCard({
  profile,
  proposal,
  showsHistory,
}: ProposalCardProps): ReactElement {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const {fit, days, volumeMin} = proposal;
  return (
    <Card>
      <VolumeHeadline
        minutes={volumeMin}
        caption={t('setup.aWeek', {count: days.weekdays.length})}
        badge={t(fit.isStarter ? 'setup.starter' : 'setup.fitted')}
      />
      {showsHistory && fit.activeWeekCount > 0 && (
        <HistoryChart weeks={fit.weeks} />
      )}
      <Text variant="small">{explainProposal(proposal, format)}</Text>
      <AccessNote
        state={profile.readState}
        kind="workouts"
        isEmpty={profile.fits.every(
          ({activeWeekCount}) => activeWeekCount === 0,
        )}
      />
    </Card>
  );
}

export function SampleWeekCard({
  profile: {pregnancies, today},
  proposal: {sampleWeek, plan},
}: Pick<ProposalCardProps, 'profile' | 'proposal'>): ReactElement | null {
  const {t} = useTranslation('plan');
  const format = useFormat();
  return sampleWeek.length === 0 ? null : (
    <Card title={t('setup.sampleWeek')} padding="rows">
      {sampleWeek.map(session => (
        <SessionSummary
          key={session.id}
          session={session}
          details={plan ? [describeTarget(session, format)] : []}
        />
      ))}
      <Text variant="small" className="pb-2.5 pt-1">
        {t(
          hasPregnancyLimits(pregnancies, today)
            ? 'setup.adaptsDown'
            : 'setup.adapts',
        )}
      </Text>
    </Card>
  );
}
