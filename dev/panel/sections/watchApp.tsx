import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import type {PanelProps, PanelSection} from '../section';
import {
  createTintStyle,
  GoalCaption,
  GoalRing,
  OpenAppPrompt,
  StreakLabel,
} from '../surfaces/goalViews';
import {useSurfaces} from '../surfaces/useSurfaces';

function Body(props: PanelProps): ReactElement {
  const {platform} = props.preview.settings;
  const {snapshot, current} = useSurfaces(props);
  const phoneName = platform === 'ios' ? 'iPhone' : 'phone';
  return (
    <div className={`surface surface-watch surface-watch-${platform}`}>
      <div role="group" aria-label="Watch app" tabIndex={0}>
        <strong>Today</strong>
        {!current && (
          <OpenAppPrompt
            message={`on your ${phoneName} to see today’s progress`}
          />
        )}
        {current?.goals.map(goal => (
          <div key={goal.id} className="surface-row">
            <GoalRing goal={goal} size={42} />
            <span className="surface-caption">
              <GoalCaption goal={goal} />
              <StreakLabel goal={goal} />
            </span>
          </div>
        ))}
        {current?.answers
          .filter(({text}) => text !== undefined)
          .map(({id, name, text, color}) => (
            <div key={id} className="surface-caption">
              <small style={createTintStyle(color)}>{name}</small>
              <strong>{text}</strong>
            </div>
          ))}
        {current?.isPremium && (
          <div className="surface-row surface-premium">
            <Crown color="currentColor" fill="currentColor" size={15} />
            <strong>Premium</strong>
          </div>
        )}
        <small>{snapshot?.syncedText}</small>
      </div>
    </div>
  );
}

export const section: PanelSection = {title: 'Watch app', order: 92, Body};
