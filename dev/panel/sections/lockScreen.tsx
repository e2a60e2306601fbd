import type {ReactElement} from 'react';
import {Logo} from '../../../src/components/Logo';
import {calendarIn} from '../../../src/lib/calendar/calendar';
import {dateFormats} from '../../../src/lib/format/dates';
import {
  isDelivered,
  TIME_SENSITIVE_KINDS,
} from '../../../src/models/notification';
import type {LiveActivityState} from '../../../src/models/snapshot';
import type {PanelProps, PanelSection} from '../section';
import {createTintStyle, GoalCaption, GoalRing} from '../surfaces/goalViews';
import {persistSurfaces} from '../surfaces/persistSurfaces';
import {useSurfaces} from '../surfaces/useSurfaces';
import {FocusFigure} from '../surfaces/widgetViews';

function LiveActivity({goals, syncedText}: LiveActivityState): ReactElement {
  return (
    <span className="surface-activity">
      {goals.map(goal => (
        <span key={goal.id} className="surface-row">
          <GoalRing goal={goal} size={goals.length === 1 ? 48 : 34} />
          <GoalCaption goal={goal} />
          <b style={createTintStyle(goal.color)}>{goal.percentText}</b>
        </span>
      ))}
      <small>{syncedText}</small>
    </span>
  );
}

function OngoingNotification({
  goals: [lead, ...others],
  syncedText,
}: LiveActivityState): ReactElement {
  return (
    <>
      <Logo size={32} />
      <span className="surface-caption">
        <small>{syncedText}</small>
        <strong>
          {[lead.name, lead.percentText].filter(Boolean).join(' · ')}
        </strong>
        {lead.percentText !== '' && (
          <progress
            aria-label={lead.name}
            value={lead.share}
            style={createTintStyle(lead.color)}
          />
        )}
        <span>{lead.progressText}</span>
        {others.map(({id, name, progressText}) => (
          <span key={id}>{`${name} · ${progressText}`}</span>
        ))}
      </span>
    </>
  );
}

function Body(props: PanelProps): ReactElement {
  const {clock, device, links} = props.services;
  const {now, current, notifications, liveActivity} = useSurfaces(props);
  const calendar = calendarIn(clock.timeZone());
  const format = dateFormats(device.locale(), calendar);
  const isIos = props.preview.settings.platform === 'ios';
  const Activity = isIos ? LiveActivity : OngoingNotification;
  const running =
    liveActivity && liveActivity.startAt <= now ? liveActivity : undefined;
  const sorted = [...notifications].sort((a, b) => a.deliverAt - b.deliverAt);
  const scheduled = sorted.filter(item => !isDelivered(item, now));
  const lead = current?.goals.at(0);
  return (
    <>
      <div
        className="surface surface-lock"
        role="group"
        aria-label="Lock screen">
        {isIos && (
          <span className="surface-island">
            {running && <GoalRing goal={running.goals[0]} size={22} />}
            <strong>{running?.goals[0].percentText}</strong>
          </span>
        )}
        <strong>{format.date(calendar.dateOf(now), 'spoken')}</strong>
        <time>{format.time(now).split(' ')[0]}</time>
        {isIos && (
          <span className="surface-row surface-accessories">
            {lead && <GoalRing goal={lead} size={48} />}
            {current ? <FocusFigure focus={current.focus} /> : 'Open Daykeel'}
          </span>
        )}
        {running && (
          <button
            type="button"
            className="surface-row"
            onClick={() => links.push(running.goals[0].link)}>
            <Activity {...running} />
          </button>
        )}
        {sorted
          .filter(item => isDelivered(item, now))
          .reverse()
          .map(({id, kind, title, body, link, deliverAt}) => (
            <button
              key={id}
              type="button"
              className="surface-row"
              onClick={() => links.push(link)}>
              <Logo size={32} />
              <span className="surface-caption">
                <small className="surface-header">
                  {isIos && TIME_SENSITIVE_KINDS.includes(kind)
                    ? 'TIME SENSITIVE'
                    : 'Daykeel'}
                  <span>{format.time(deliverAt)}</span>
                </small>
                <strong>{title}</strong>
                {body}
              </span>
            </button>
          ))}
      </div>
      <ul className="surface-schedule" aria-label="Scheduled notifications">
        {liveActivity && !running && (
          <li>
            Live activity <small>{format.moment(liveActivity.startAt)}</small>
          </li>
        )}
        {scheduled.map(({id, title, body, deliverAt}) => (
          <li key={id} title={body}>
            {title} <small>{format.moment(deliverAt)}</small>
          </li>
        ))}
        {scheduled.length === 0 && <li>No notification is scheduled.</li>}
      </ul>
    </>
  );
}

export const section: PanelSection = {
  title: 'Live activity and notifications',
  order: 91,
  Body,
  apply: persistSurfaces,
};
