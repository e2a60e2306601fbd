import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chart} from '../../../components/charts/Chart';
import {Meter} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useAnswerChart} from '../../../hooks/assistant';
import {listAnswerBars} from '../../../lib/assistant/answerBars';
import {getChartRange} from '../../../lib/assistant/answerChart';
import {createWordingContext} from '../../../lib/assistant/wording/describeResult';
import type {QuestionPayload} from '../../../models/assistant';
import type {QueryResult} from '../../../models/finding';

const CHART_HEIGHT = 112;

interface Props {
  result: QueryResult;
  payload: QuestionPayload;
}

function DateChart({result, payload}: Props): ReactElement | null {
  const load = useAnswerChart(result, payload);
  if (load.state === 'loading') {
    return (
      <View
        aria-busy
        className="rounded-lg bg-inset"
        style={{height: CHART_HEIGHT}}
      />
    );
  }
  return load.data ? <Chart chart={load.data} height={CHART_HEIGHT} /> : null;
}

export function AnswerFigure({result, payload}: Props): ReactElement | null {
  const bars = listAnswerBars(result, createWordingContext(payload));
  if (bars.length === 0) {
    return getChartRange(result.query, result.finding) ? (
      <DateChart result={result} payload={payload} />
    ) : null;
  }
  return (
    <View className="gap-2">
      {bars.map(({label, text, share, color}, index) => (
        <View key={index} accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="small">{label}</Text>
            <Text variant="smallLabel">{text}</Text>
          </View>
          <View aria-hidden>
            <Meter label={label} share={share} color={color} />
          </View>
        </View>
      ))}
    </View>
  );
}
