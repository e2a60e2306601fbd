import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../components/AccessNote';
import {Card} from '../../components/Card';
import {IconDisc} from '../../components/Icon';
import {Loaded} from '../../components/Loaded';
import {getMetricIcon} from '../../components/metricIcons';
import {PremiumLock} from '../../components/PremiumLock';
import {Row} from '../../components/Row';
import {getTagIcon} from '../../components/tagIcons';
import {Text} from '../../components/Text';
import {useFormat} from '../../contexts/CoreContext';
import type {InsightAnalysis} from '../../data/insights/insights';
import {useFocus} from '../../hooks/focus';
import {useInsights} from '../../hooks/insights';
import {MIN_PAIRED_DAYS} from '../../lib/insights/association';
import {describeInsight} from '../../lib/insights/describeInsight';
import {
  getPairKey,
  hasReportPairs,
  selectInsights,
} from '../../lib/insights/pairs';
import {METRICS} from '../../models/catalogue';
import type {FocusId} from '../../models/focus';
import type {Insight} from '../../models/insight';
import type {ReportId} from '../../models/report';

interface Props {
  /** Limits the card to the pairs that concern this report. */
  report?: ReportId;
}

function InsightRow({insight}: {insight: Insight}): ReactElement {
  const {t} = useTranslation('insights');
  const {title, sentence} = describeInsight(insight, useFormat());
  const {driver, isEarlySign} = insight;
  return (
    <View accessible className="flex-row items-start gap-2.5">
      {driver.kind === 'tag' ? (
        <IconDisc icon={getTagIcon(driver.tag)} />
      ) : (
        <IconDisc
          icon={getMetricIcon(driver.metric)}
          color={METRICS[driver.metric].tone}
        />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="cardTitle" className="shrink">
            {title}
          </Text>
          {isEarlySign && (
            <View className="rounded-full bg-tint px-2 py-0.5">
              <Text variant="caption" color="accent">
                {t('earlySign')}
              </Text>
            </View>
          )}
        </View>
        <Text variant="small">{sentence}</Text>
      </View>
    </View>
  );
}

function InsightList({
  analysis,
  insights,
}: {
  analysis: InsightAnalysis;
  insights: Insight[];
}): ReactElement {
  const {t} = useTranslation('insights');
  const format = useFormat();
  const isTested = analysis.testedPairCount > 0;
  return (
    <Card title={t('title')}>
      {insights.map(insight => (
        <InsightRow key={getPairKey(insight)} insight={insight} />
      ))}
      {insights.length > 0 ? (
        <Text variant="caption">
          {t('footnote', {date: format.date(analysis.lastAnalysedDate)})}
        </Text>
      ) : (
        <Row
          icon={Sparkles}
          title={t('none.title')}
          subtitle={t(isTested ? 'none.tested' : 'none.tooLittleData', {
            date: format.date(analysis.nextRunDate),
            dayCount: MIN_PAIRED_DAYS,
          })}
        />
      )}
      {!isTested && (
        <AccessNote state={analysis.sleepState} isEmpty={false} kind="sleep" />
      )}
    </Card>
  );
}

function InsightsLoader({
  focus,
  report,
}: Props & {focus: FocusId}): ReactElement {
  const {t} = useTranslation('insights');
  return (
    <Loaded load={useInsights()} skeleton={[130]}>
      {result =>
        result.status === 'locked' ? (
          <PremiumLock
            compact
            feature="insights"
            title={t('locked.title')}
            body={t('locked.body')}
          />
        ) : (
          <InsightList
            analysis={result}
            insights={selectInsights(result.insights, focus, report)}
          />
        )
      }
    </Loaded>
  );
}

/** Renders nothing on a report that no tested pair concerns. */
export function InsightsCard({report}: Props): ReactNode {
  const focus = useFocus().data;
  if (focus === undefined || (report && !hasReportPairs(report, focus))) {
    return null;
  }
  return <InsightsLoader focus={focus} report={report} />;
}
