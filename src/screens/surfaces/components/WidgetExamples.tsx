import Pause from 'lucide-react-native/icons/pause';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {FigureText} from '../../../components/Figures';
import {Icon} from '../../../components/Icon';
import {getMetricIcon} from '../../../components/metricIcons';
import {Ring} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useLook} from '../../../contexts/ThemeContext';
import {buildTrendPaths} from '../../../lib/surfaces/trendPaths';
import {METRICS} from '../../../models/catalogue';
import type {
  Snapshot,
  SnapshotFocus,
  SnapshotGoal,
} from '../../../models/snapshot';

const TILE_CLASSES =
  'min-h-36 grow basis-28 justify-between gap-2 rounded-card bg-card p-3';
const TREND_SIZE = {width: 120, height: 32};

function GoalExample({goal}: {goal: SnapshotGoal}): ReactElement {
  const {icon, name, share, percentText, progressText} = goal;
  const color = icon === 'paused' ? 'muted' : METRICS[icon].tone;
  return (
    <View className={`${TILE_CLASSES} items-start`}>
      <Ring share={share} color={color} size={56} label={percentText}>
        <Icon
          icon={icon === 'paused' ? Pause : getMetricIcon(icon)}
          color={color}
        />
      </Ring>
      <View>
        <Text variant="label">{name}</Text>
        <Text variant="caption">{progressText}</Text>
      </View>
    </View>
  );
}

function FocusExample({focus}: {focus: SnapshotFocus}): ReactElement {
  const {scheme} = useLook();
  return (
    <View className={TILE_CLASSES}>
      <View>
        <Text variant="smallLabel">{focus.name}</Text>
        <FigureText figure={focus} />
        <Text variant="caption">{focus.caption}</Text>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={TREND_SIZE.height}
        viewBox={`0 0 ${TREND_SIZE.width} ${TREND_SIZE.height}`}
        preserveAspectRatio="xMinYMax meet">
        {buildTrendPaths(focus, TREND_SIZE).map(path => (
          <Path
            key={path.opacity}
            {...path}
            fill="none"
            stroke={focus.color[scheme]}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

/** The two small widgets, with the user's own figures. */
export function WidgetExamples({snapshot}: {snapshot: Snapshot}): ReactElement {
  const {t} = useTranslation('surfaces');
  const leadGoal = snapshot.goals.at(0);
  return (
    <View
      role="group"
      aria-label={t('widgets.examples')}
      className="flex-row flex-wrap gap-2.5 rounded-card bg-tint p-2.5">
      {leadGoal && <GoalExample goal={leadGoal} />}
      <FocusExample focus={snapshot.focus} />
    </View>
  );
}
