import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chart} from '../../../components/charts/Chart';
import {Legend} from '../../../components/charts/Legend';
import {StatGrid} from '../../../components/Figures';
import {Text} from '../../../components/Text';
import type {ReportBlock} from '../../../models/report';
import type {DateRange, LocalDate} from '../../../models/time';
import {Breakdown} from './Breakdown';
import {DoseCalendar} from './DoseCalendar';
import {Table} from './Table';

interface Props {
  block: ReportBlock;
  range: DateRange;
  /** Stats under a headline are smaller than those that are a card's main figures. */
  hasHeadline: boolean;
  onSelectDate(date: LocalDate): void;
}

export function Block({
  block,
  range,
  hasHeadline,
  onSelectDate,
}: Props): ReactElement {
  switch (block.kind) {
    case 'chart':
      return (
        <View className="gap-2">
          <Chart
            chart={block.chart}
            height={block.height}
            onSelectDate={onSelectDate}
          />
          {block.legend?.length ? <Legend items={block.legend} /> : null}
        </View>
      );
    case 'stats':
      return (
        <StatGrid
          stats={block.stats}
          size={hasHeadline ? 'cardTitle' : 'figure'}
        />
      );
    case 'breakdown':
      return <Breakdown rows={block.rows} />;
    case 'table':
      return <Table columns={block.columns} rows={block.rows} />;
    case 'calendar':
      return <DoseCalendar days={block.days} range={range} />;
    case 'sentence':
      return <Text>{block.text}</Text>;
    case 'note':
      return <Text variant="small">{block.text}</Text>;
  }
}
