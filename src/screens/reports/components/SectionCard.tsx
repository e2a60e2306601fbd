import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ShareChartButton} from '../../../components/documents/ShareChartButton';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {findChartBlock} from '../../../lib/reports/assembleReport';
import type {DataKind} from '../../../models/catalogue';
import type {ReportSection} from '../../../models/report';
import type {DateRange, LocalDate} from '../../../models/time';
import {Block} from './Block';
import {HeadlineView} from './HeadlineView';

interface Props {
  section: ReportSection;
  range: DateRange;
  /** Marks the card as the screen's lead, and is shown above its title. */
  leadControls?: ReactNode;
}

function Heading({section, range, leadControls}: Props): ReactElement {
  const {title, aside, status, headline} = section;
  const chartBlock = findChartBlock(section);
  const subtitle = aside ?? status;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="small">{subtitle}</Text>}
        </View>
        {chartBlock && (
          <View className="-m-2.5">
            <ShareChartButton
              title={title}
              range={range}
              chart={chartBlock.chart}
              legend={chartBlock.legend}
              figure={headline?.figure}
              caption={headline?.caption}
            />
          </View>
        )}
      </View>
      {headline && (
        <View accessible>
          <HeadlineView
            headline={headline}
            size={leadControls ? 'title' : 'figure'}
          />
        </View>
      )}
    </View>
  );
}

function ReadingsLink({
  kind,
  date,
  title,
}: {
  kind: DataKind;
  date: LocalDate;
  title: string;
}): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const label = t('day.open', {day: useFormat().day(date, useToday())});
  return (
    <Touchable
      aria-label={`${label}: ${title}`}
      className="-mb-3 min-h-11 flex-row items-center justify-between gap-2 border-t border-line"
      onPress={() => navigation.navigate('DayReadings', {metric: kind, date})}>
      <Text variant="smallLabel" color="accent" className="shrink">
        {label}
      </Text>
      <Icon icon={ChevronRight} color="accent" size={16} />
    </Touchable>
  );
}

/** Its link to one day's readings follows the day last touched on the chart. */
export function SectionCard(props: Props): ReactElement {
  const {section, range, leadControls} = props;
  const {title, headline, blocks, readings} = section;
  const [touchedDate, setTouchedDate] = useState<LocalDate>();
  return (
    <Card>
      {leadControls ? (
        <View className="-mx-3 -mb-1.5 -mt-3">{leadControls}</View>
      ) : null}
      <Heading {...props} />
      {blocks.map((block, index) => (
        <Block
          key={index}
          block={block}
          range={range}
          hasHeadline={headline !== undefined}
          onSelectDate={setTouchedDate}
        />
      ))}
      {readings && (
        <ReadingsLink
          kind={readings.kind}
          date={touchedDate ?? readings.date}
          title={title}
        />
      )}
    </Card>
  );
}
