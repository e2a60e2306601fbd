import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Chart} from '../../../components/charts/Chart';
import {Badge} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {buildEvidence, type GoalFit} from '../../../lib/goals/goalFit';
import type {DatedTarget} from '../../../models/goal';

interface Props {
  fit: GoalFit;
  target: DatedTarget;
  /** A small control beside the sentence. */
  aside?: ReactNode;
}

/** The user's own recent values under the target line, and what they say about the target. */
export function EvidenceView({fit, target, aside}: Props): ReactElement {
  const {t} = useTranslation('goals');
  const evidence = buildEvidence(fit, target, useFormat());
  return (
    <>
      {target.isStartingPoint && (
        <View className="flex-row">
          <Badge label={t('evidence.startingPoint')} color="muted" />
        </View>
      )}
      {evidence?.chart && <Chart chart={evidence.chart} height={92} />}
      <View className="flex-row items-center gap-1">
        <Text variant="small" className="flex-1">
          {evidence?.text}
        </Text>
        {aside}
      </View>
      {fit.metric !== 'weight' && (
        <AccessNote
          state={fit.state}
          isEmpty={!fit.hasSource}
          kind={fit.metric}
        />
      )}
    </>
  );
}
