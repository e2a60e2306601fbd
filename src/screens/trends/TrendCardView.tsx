import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AccessNote} from '../../components/AccessNote';
import {Card} from '../../components/Card';
import {Chart} from '../../components/charts/Chart';
import {FigureText} from '../../components/Figures';
import {Icon, IconDisc} from '../../components/Icon';
import {getMetricIcon} from '../../components/metricIcons';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {TrendCard} from '../../data/trends/loadTrends';
import {metricName} from '../../lib/health/names';
import {findChartBlock} from '../../lib/reports/assembleReport';
import {getEmptyReason} from '../../lib/reports/kindStates';
import {METRICS} from '../../models/catalogue';
import type {Headline, PeriodId} from '../../models/report';
import {CHANGE_ICONS} from '../reports/components/ChangeBadge';
import {HeadlineView} from '../reports/components/HeadlineView';

const CHART_HEIGHT = 116;
/** At normal text size. On a narrower screen every card has its figure under its title. */
const MIN_INLINE_FIGURE_SCREEN_WIDTH = 375;

function Footer({caption, change}: Headline): ReactElement {
  return (
    <View className="-mt-1 flex-row items-center gap-3">
      <Text variant="caption" className="flex-1">
        {caption}
      </Text>
      {change && (
        <View className="flex-row items-center gap-1">
          <Icon
            icon={CHANGE_ICONS[change.direction]}
            color="accent"
            size={14}
          />
          <Text variant="smallLabel" color="accent">
            {change.text}
          </Text>
        </View>
      )}
    </View>
  );
}

export function TrendCardView({
  card,
  period,
}: {
  card: TrendCard;
  period: PeriodId;
}): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {metric, report, section, state, hasHistory} = card;
  const {width, fontScale} = useWindowDimensions();
  const isWide = width / fontScale >= MIN_INLINE_FIGURE_SCREEN_WIDTH;
  const symbol = {icon: getMetricIcon(metric), color: METRICS[metric].tone};
  const openReport = (): void =>
    navigation.navigate('Report', {id: report, period, section: section?.id});
  const chart = section && findChartBlock(section)?.chart;
  // The screen explains faults and hidden history once for all cards.
  const accessNote = !state.fault && (
    <AccessNote
      state={{access: state.access}}
      kind={metric}
      isEmpty={!section}
    />
  );

  if (!section?.headline || !chart) {
    return (
      <Card padding="rows">
        <Row
          {...symbol}
          title={metricName(metric)}
          subtitle={t(
            `empty.title.${getEmptyReason([{kind: metric, state, isEmpty: true}], hasHistory)}`,
          )}
          onPress={openReport}
        />
        {accessNote}
      </Card>
    );
  }
  const {title, status, headline} = section;
  return (
    <Card>
      <Touchable className="-my-1 gap-1" onPress={openReport}>
        <View className="min-h-11 flex-row items-center gap-2.5">
          <IconDisc {...symbol} />
          <View className="flex-1">
            <Text variant="cardTitle">{title}</Text>
            {status !== undefined && <Text variant="small">{status}</Text>}
          </View>
          {isWide && <FigureText figure={headline.figure} />}
        </View>
        {!isWide && <HeadlineView headline={headline} size="figure" />}
      </Touchable>
      <Chart chart={chart} height={CHART_HEIGHT} />
      {isWide && <Footer {...headline} />}
      {accessNote}
    </Card>
  );
}
