import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {getKindGroupName} from '../../../lib/reports/readingRows';
import type {KindState} from '../../../models/report';

interface Props {
  group: 'restricted' | 'unrecorded' | 'unsupported';
  states: readonly KindState[];
}

/** Names the kinds that a report lacks for one reason, with the way to grant access. */
export function MissingData({group, states}: Props): ReactNode {
  const {t} = useTranslation('reports');
  if (states.length === 0) {
    return null;
  }
  return (
    <Card padding="rows">
      <View className="py-2.5">
        <Text variant="cardTitle" role="heading" aria-level={2}>
          {t(`missing.${group}`)}
        </Text>
        <Text variant="small">
          {states.map(({kind}) => getKindGroupName(kind)).join(' · ')}
        </Text>
      </View>
      {group !== 'unsupported' && <AccessNote {...states[0]} />}
    </Card>
  );
}

/** Says that the figures are cached, or that the phone hides older ones. */
export function LimitedDataNote({
  kind,
  state,
}: Omit<KindState, 'isEmpty'>): ReactElement {
  return (
    <Card padding="rows">
      <View className="py-1.5">
        <AccessNote kind={kind} state={state} isEmpty={false} />
      </View>
    </Card>
  );
}
