import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Sparkline} from '../../../components/charts/Chart';
import {Measured} from '../../../components/charts/Drawing';
import {Icon, IconDisc} from '../../../components/Icon';
import {REPORT_ICONS} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {ReportPreview} from '../../../data/reports/previews';
import {findChartBlock} from '../../../lib/reports/assembleReport';
import {getReportName} from '../../../lib/reports/names';
import {REPORT_TONES} from '../../../models/report';

interface Props {
  preview: ReportPreview;
  /** Why the report matters for the user's focus. */
  reason?: string;
  /** Draws the chart across the card. */
  isFeatured?: boolean;
  /** An empty report then says how to get its data. */
  invitesLogging?: boolean;
}

const FEATURED_CHART_HEIGHT = 72;
/** At normal text size. On a narrower screen the text needs the whole row. */
const MIN_SPARKLINE_SCREEN_WIDTH = 330;

export function PreviewRow({
  preview,
  reason,
  isFeatured,
  invitesLogging,
}: Props): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const screen = useWindowDimensions();
  const hasSparklineRoom =
    screen.width / screen.fontScale >= MIN_SPARKLINE_SCREEN_WIDTH;
  const {id, lead, emptyReason} = preview;
  const chart = lead && findChartBlock(lead)?.chart;
  const isInvitation = invitesLogging && emptyReason === 'noData';
  const emptyText =
    emptyReason &&
    (isInvitation
      ? t(`list.invitation.${id}`)
      : t(`list.empty.${emptyReason}`));
  return (
    <Touchable
      className="gap-1.5 py-1.5"
      onPress={() => navigation.navigate('Report', {id})}>
      <View className="min-h-11 flex-row items-center gap-2.5">
        <IconDisc icon={REPORT_ICONS[id]} color={REPORT_TONES[id]} />
        <View className="flex-1">
          <Text variant="cardTitle">{getReportName(id)}</Text>
          <Text variant="small" color={reason === undefined ? 'muted' : 'ink'}>
            {lead?.summary ?? emptyText}
          </Text>
          {reason !== undefined && <Text variant="caption">{reason}</Text>}
        </View>
        {chart && !isFeatured && hasSparklineRoom && (
          <Sparkline chart={chart} width={60} />
        )}
        <Icon icon={ChevronRight} color="muted" size={18} />
      </View>
      {chart && isFeatured && (
        <Measured height={FEATURED_CHART_HEIGHT}>
          {width => (
            <Sparkline
              chart={chart}
              width={width}
              height={FEATURED_CHART_HEIGHT}
            />
          )}
        </Measured>
      )}
    </Touchable>
  );
}
