import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import type {CSSProperties, ReactElement} from 'react';
import {Logo} from '../../../src/components/Logo';
import {getMetricIcon} from '../../../src/components/metricIcons';
import type {SnapshotColor, SnapshotGoal} from '../../../src/models/snapshot';

export function createTintStyle({light, dark}: SnapshotColor): CSSProperties {
  return {color: `light-dark(${light}, ${dark})`};
}

interface GoalProps {
  goal: SnapshotGoal;
}

export function GoalRing({
  goal,
  size,
}: GoalProps & {size: number}): ReactElement {
  const Glyph = goal.icon === 'paused' ? Pause : getMetricIcon(goal.icon);
  return (
    <span
      className="surface-ring"
      role="img"
      aria-label={`${goal.name} ${goal.percentText}`}
      style={createTintStyle(goal.color)}>
      <svg width={size} height={size} viewBox="-18 -18 36 36">
        <circle r={16} opacity={0.2} />
        {goal.share > 0 && (
          <circle r={16} pathLength={1} strokeDasharray={`${goal.share} 1`} />
        )}
      </svg>
      <Glyph color="currentColor" size={size * 0.38} strokeWidth={2.2} />
    </span>
  );
}

export function StreakLabel({goal}: GoalProps): ReactElement | null {
  return goal.streakText === undefined ? null : (
    <span className="surface-streak">
      <span style={createTintStyle(goal.color)}>
        <Flame color="currentColor" fill="currentColor" size={11} />
      </span>
      {goal.streakText}
    </span>
  );
}

export function GoalCaption({goal}: GoalProps): ReactElement {
  return (
    <span className="surface-caption">
      <strong>{goal.name}</strong>
      <small>{goal.progressText}</small>
    </span>
  );
}

export function OpenAppPrompt({
  message = 'to see today’s progress',
}: {
  message?: string;
}): ReactElement {
  return (
    <span className="surface-prompt">
      <Logo size={32} />
      <strong>Open Daykeel</strong>
      <small>{message}</small>
    </span>
  );
}
