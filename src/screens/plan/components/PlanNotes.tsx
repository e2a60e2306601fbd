import Baby from 'lucide-react-native/icons/baby';
import Feather from 'lucide-react-native/icons/feather';
import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useStorePlatform} from '../../../hooks/onboarding';
import {useWatchDelivery} from '../../../hooks/plan';
import {
  hasPregnancyLimits,
  isIllOrReturning,
} from '../../../lib/plan/restrictions';
import type {ScheduleInput} from '../../../models/planSchedule';

export function PregnancyNote({
  pregnancies,
}: Pick<ScheduleInput, 'pregnancies'>): ReactElement | null {
  const {t} = useTranslation('plan');
  return hasPregnancyLimits(pregnancies, useToday()) ? (
    <Card>
      <Note icon={Baby} text={t('pregnancyNote')} />
    </Card>
  ) : null;
}

export function IllnessNote({
  breaks,
}: Pick<ScheduleInput, 'breaks'>): ReactElement | null {
  const {t} = useTranslation('plan');
  return isIllOrReturning(breaks, useToday()) ? (
    <Card>
      <Note icon={Feather} text={t('illnessNote')} />
    </Card>
  ) : null;
}

export function WatchNote(): ReactElement | null {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const platform = useStorePlatform();
  const delivery = useWatchDelivery().data;
  if (!delivery) {
    return null;
  }
  const date = format.date(delivery.lastDate, 'withWeekday');
  return (
    <Card padding="rows">
      {delivery.isOutdated ? (
        <Row
          icon={Watch}
          color="caution"
          title={t('watch.outdated')}
          subtitle={t('watch.outdatedBody')}
        />
      ) : (
        <Row
          icon={Watch}
          title={t(`watch.current.${platform}`, {date})}
          subtitle={t('watch.currentBody')}
        />
      )}
    </Card>
  );
}
