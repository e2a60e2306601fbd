import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Badge} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {
  listMilestones,
  type Milestone,
} from '../../../lib/pregnancy/milestones';
import type {PregnancyProgress} from '../../../models/lifeStage';

const NODE_CLASSES: Record<Milestone['status'], string> = {
  past: 'border-cycle bg-cycle',
  current: 'border-cycle bg-card',
  upcoming: 'border-line bg-card',
};

function MilestoneRow({
  milestone,
  isLast,
}: {
  milestone: Milestone;
  isLast: boolean;
}): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const {id, firstWeek, lastWeek, range, status} = milestone;
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="items-center gap-1 self-stretch pt-1">
        <View
          className={`h-3.5 w-3.5 rounded-full border-[3px] ${NODE_CLASSES[status]}`}
        />
        {!isLast && (
          <View
            className={`w-0.5 flex-1 rounded-full ${status === 'upcoming' ? 'bg-line' : 'bg-cycle/40'}`}
          />
        )}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>
        <Text variant="label">{t(`pregnancy.milestones.name.${id}`)}</Text>
        <Text variant="small">
          {firstWeek === lastWeek
            ? t('pregnancy.milestones.point', {
                from: firstWeek,
                dates: format.date(range.from),
              })
            : t('pregnancy.milestones.window', {
                from: firstWeek,
                to: lastWeek,
                dates: format.range(range, 'short'),
              })}
        </Text>
      </View>
      {status === 'current' && <Badge label={t('pregnancy.milestones.now')} />}
    </View>
  );
}

export function MilestonesCard({
  progress,
}: {
  progress: PregnancyProgress;
}): ReactElement {
  const {t} = useTranslation('cycle');
  const milestones = listMilestones(progress);
  return (
    <Card title={t('pregnancy.milestones.title')}>
      <View>
        {milestones.map((milestone, index) => (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
            isLast={index === milestones.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
