import type {ReactElement} from 'react';
import {buildTrendPaths} from '../../../src/lib/surfaces/trendPaths';
import type {SnapshotFocus, SnapshotGoal} from '../../../src/models/snapshot';
import {createTintStyle, GoalCaption, GoalRing, StreakLabel} from './goalViews';

const TREND_SIZE = {width: 116, height: 26};

export function GoalColumns({goals}: {goals: SnapshotGoal[]}): ReactElement {
  return (
    <span className="surface-columns">
      {goals.map(goal => (
        <span key={goal.id}>
          <GoalRing goal={goal} size={54} />
          <strong>{goal.percentText}</strong>
          <small>{goal.name}</small>
          <StreakLabel goal={goal} />
        </span>
      ))}
    </span>
  );
}

export function SmallGoal({goal}: {goal: SnapshotGoal}): ReactElement {
  return (
    <>
      <span className="surface-header">
        <GoalRing goal={goal} size={52} />
        <StreakLabel goal={goal} />
      </span>
      <GoalCaption goal={goal} />
    </>
  );
}

export function FocusFigure({focus}: {focus: SnapshotFocus}): ReactElement {
  return (
    <span className="surface-caption">
      <span>
        <b>{focus.value}</b> <small>{focus.unit}</small>
      </span>
      <small>{focus.caption}</small>
    </span>
  );
}

export function SmallFocus({focus}: {focus: SnapshotFocus}): ReactElement {
  const {width, height} = TREND_SIZE;
  const tint = createTintStyle(focus.color);
  return (
    <>
      <span className="surface-caption">
        <strong>{focus.name}</strong>
        <FocusFigure focus={focus} />
      </span>
      <svg
        className="surface-trend"
        viewBox={`0 0 ${width} ${height}`}
        style={tint}>
        {buildTrendPaths(focus, TREND_SIZE).map(path => (
          <path key={path.opacity} {...path} />
        ))}
      </svg>
    </>
  );
}
