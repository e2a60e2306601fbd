import type {ReactElement, ReactNode} from 'react';
import {createLink} from '../../../src/lib/links/links';
import {Select} from '../controls';
import type {PanelProps, PanelSection} from '../section';
import {OpenAppPrompt} from '../surfaces/goalViews';
import {SNAPSHOT_CONDITIONS, useSurfaces} from '../surfaces/useSurfaces';
import {GoalColumns, SmallFocus, SmallGoal} from '../surfaces/widgetViews';

function Body(props: PanelProps): ReactElement {
  const {address, settings} = props.preview;
  const {current, condition} = useSurfaces(props);
  const {goals = [], focus} = current ?? {};
  const lead = goals.at(0);
  const renderWidget = (
    content: ReactNode,
    link = createLink('goals'),
  ): ReactElement => (
    <button
      type="button"
      className="surface-widget"
      onClick={() => props.services.links.push(link)}>
      {content ?? <OpenAppPrompt message={current && 'to add a goal'} />}
    </button>
  );
  const smallGoal =
    lead &&
    (settings.platform === 'ios' ? (
      <SmallGoal goal={lead} />
    ) : (
      <GoalColumns goals={[lead]} />
    ));
  return (
    <>
      <div
        className="surface surface-home"
        role="group"
        aria-label="Home screen">
        {renderWidget(lead && <GoalColumns goals={goals.slice(0, 4)} />)}
        {renderWidget(smallGoal, lead?.link)}
        {renderWidget(focus && <SmallFocus focus={focus} />, focus?.link)}
      </div>
      <Select
        label="Snapshot"
        value={condition}
        options={SNAPSHOT_CONDITIONS}
        onChange={value =>
          address.set({snapshot: value === 'current' ? '' : value})
        }
      />
    </>
  );
}

export const section: PanelSection = {title: 'Widgets', order: 90, Body};
