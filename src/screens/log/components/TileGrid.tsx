import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Grid} from '../../../components/Grid';
import {Icon, IconDisc} from '../../../components/Icon';
import {getMetricIcon} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import {useTileStatus} from '../../../hooks/log';
import {getKindMetric} from '../../../lib/log/entryKinds';
import type {TileId} from '../../../lib/log/tiles';
import {METRICS} from '../../../models/catalogue';

/** Keeps the status line's height while it loads. */
const NO_BREAK_SPACE = '\u00A0';

interface TileProps {
  id: TileId;
  onPress(id: TileId): void;
}

function TileIcon({id, size}: {id: TileId; size?: number}): ReactElement {
  const metric = id === 'period' ? 'menstrualFlow' : getKindMetric(id);
  return (
    <IconDisc
      icon={getMetricIcon(metric)}
      color={METRICS[metric].tone}
      size={size}
    />
  );
}

function LeadTile({id, onPress}: TileProps): ReactElement {
  const {t} = useTranslation('log');
  const {data: status, state} = useTileStatus(id);
  return (
    <Card
      padding="none"
      className="flex-row items-center gap-3 p-3"
      onPress={() => onPress(id)}>
      <TileIcon id={id} size={44} />
      <View className="flex-1">
        <Text variant="cardTitle">{t(`kind.${id}`)}</Text>
        <Text variant="small" aria-busy={state === 'loading'}>
          {status ?? NO_BREAK_SPACE}
        </Text>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
        <Icon icon={Plus} color="onAccent" />
      </View>
    </Card>
  );
}

function Tile({id, onPress}: TileProps): ReactElement {
  const {t} = useTranslation('log');
  const {data: status, state} = useTileStatus(id);
  return (
    <Card
      padding="none"
      className="grow py-3 pl-3 pr-1.5"
      onPress={() => onPress(id)}>
      <TileIcon id={id} />
      <Text variant="smallLabel" className="pt-2">
        {id === 'pressure' ? t('tile.pressure') : t(`kind.${id}`)}
      </Text>
      <Text variant="caption" aria-busy={state === 'loading'}>
        {status ?? NO_BREAK_SPACE}
      </Text>
    </Card>
  );
}

/** The first of `ids` spans the width; the others form a grid. */
export function TileGrid({
  ids: [leadId, ...otherIds],
  onPress,
}: Pick<TileProps, 'onPress'> & {ids: TileId[]}): ReactElement {
  return (
    <>
      <LeadTile id={leadId} onPress={onPress} />
      <Grid maxColumnCount={3} minCellDigits={12}>
        {otherIds.map(id => (
          <Tile key={id} id={id} onPress={onPress} />
        ))}
      </Grid>
    </>
  );
}
