import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useBreaks} from '../../../hooks/goals';
import {getBreakRange, getBreakState} from '../../../lib/goals/breaks';
import {BREAK_ICONS} from './breakIcons';

interface Props {
  /** Lists every active and scheduled break, instead of the nearest one. */
  showsAll?: boolean;
}

export function BreakBanner({showsAll}: Props): ReactElement | null {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const breaks = (useBreaks().data ?? [])
    .filter(({end}) => end >= today)
    .slice(0, showsAll ? undefined : 1);
  return breaks.length === 0 ? null : (
    <Card padding="rows">
      {breaks.map(item => (
        <Row
          key={item.id}
          icon={BREAK_ICONS[item.reason]}
          title={t(`break.state.${getBreakState(item, today)}`)}
          subtitle={t('break.banner', {
            range: format.range(getBreakRange(item)),
          })}
          onPress={() => navigation.navigate('Break', {id: item.id})}
        />
      ))}
    </Card>
  );
}
