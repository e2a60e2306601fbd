import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Loaded} from '../../../components/Loaded';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useRewordedSummary, useSummaries} from '../../../hooks/summaries';
import type {SummaryPeriod} from '../../../lib/summaries/summaryText';
import {EmphasisedText} from './EmphasisedText';

function SummaryText({text}: {text: string}): ReactElement {
  const {t} = useTranslation('assistant');
  const rewordedText = useRewordedSummary(text);
  return (
    <>
      <EmphasisedText text={rewordedText ?? text} />
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Smartphone} color="muted" size={14} />
        <Text variant="caption" className="flex-1">
          {t(rewordedText ? 'summary.modelWords' : 'summary.ownWords')}
        </Text>
      </View>
    </>
  );
}

/** Hidden while neither the day nor the week has anything to sum up. */
export function SummaryCard(): ReactElement {
  const {t} = useTranslation('assistant');
  const format = useFormat();
  const [period, setPeriod] = useState<SummaryPeriod>('day');
  const segments = (['day', 'week'] as const).map(value => ({
    value,
    label: t(`summary.${value}`),
  }));
  return (
    <Loaded load={useSummaries()} skeleton={[220]}>
      {summaries => {
        const {range, text} = summaries[period];
        return (summaries.day.text ?? summaries.week.text) ===
          undefined ? null : (
          <Card
            title={t('summary.title')}
            icon={Sparkles}
            aside={format.range(range, 'short')}>
            <Segmented<SummaryPeriod>
              label={t('summary.period')}
              segments={segments}
              value={period}
              onChange={setPeriod}
              ground="inset"
            />
            {text === undefined ? (
              <Text color="muted">{t(`summary.empty.${period}`)}</Text>
            ) : (
              <SummaryText text={text} />
            )}
          </Card>
        );
      }}
    </Loaded>
  );
}
