import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Field} from '../../../components/forms/Field';
import {Segmented} from '../../../components/Segmented';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {
  listStartDates,
  type PlanProposal,
  type TrainingChoices,
  type TrainingProfile,
} from '../../../lib/plan/planProposal';
import {explainTargets} from '../../../lib/plan/planText';
import {TARGET_TYPES} from '../../../models/plan';
import {TrainingDaysFields} from './TrainingDaysFields';

interface Props {
  profile: TrainingProfile;
  proposal: PlanProposal;
  onChange(changes: TrainingChoices): void;
}

export function ChoicesCard({
  profile,
  proposal,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation(['plan', 'metrics']);
  const format = useFormat();
  const targetsHint = explainTargets(profile, proposal, format);
  return (
    <Card title={t('setup.choices')}>
      <ChipGroup label={t('setup.sport')}>
        {profile.fits.map(({sport}) => (
          <Chip
            key={sport}
            role="radio"
            icon={SPORT_ICONS[sport]}
            label={t(`metrics:sport.${sport}`)}
            selected={sport === proposal.fit.sport}
            onPress={() => onChange({sport, days: undefined})}
          />
        ))}
      </ChipGroup>
      <TrainingDaysFields
        days={proposal.days}
        firstWeekday={profile.firstWeekday}
        hasLongSession={!proposal.fit.isStarter}
        onChange={days => onChange({days})}
      />
      <Field label={t('setup.startsOn')}>
        <Segmented
          label={t('setup.startsOn')}
          value={proposal.startsOn}
          segments={listStartDates(profile).map(date => ({
            value: date,
            label: format.day(date, profile.today),
          }))}
          onChange={startsOn => onChange({startsOn})}
        />
      </Field>
      {proposal.canUsePace && (
        <Field label={t('setup.targets')}>
          <Segmented
            label={t('setup.targets')}
            value={proposal.targetType}
            segments={TARGET_TYPES.map(value => ({
              value,
              label: t(`setup.targetType.${value}`),
            }))}
            onChange={targetType => onChange({targetType})}
          />
        </Field>
      )}
      {targetsHint !== undefined && <Text variant="small">{targetsHint}</Text>}
    </Card>
  );
}
