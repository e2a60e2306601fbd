import {useState, type ReactElement} from 'react';
import {metricName} from '../../../src/lib/health/names';
import {createExportLink, createLink} from '../../../src/lib/links/links';
import {getReportName} from '../../../src/lib/reports/names';
import {REPORT_IDS, type ReportId} from '../../../src/models/report';
import {
  FIGURE_IDS,
  type AnswerId,
  type FigureId,
} from '../../../src/models/snapshot';
import {Actions, Row, Select} from '../controls';
import type {PanelProps, PanelSection} from '../section';
import {useSurfaces} from '../surfaces/useSurfaces';

function createOptions<Id extends string>(
  ids: readonly Id[],
  getName: (id: Id) => string,
): Record<Id, string> {
  return Object.fromEntries(ids.map(id => [id, getName(id)])) as Record<
    Id,
    string
  >;
}

function Body(props: PanelProps): ReactElement {
  const {links} = props.services;
  const {current} = useSurfaces(props);
  const [reportId, setReportId] = useState<ReportId>('sleep');
  const [figureId, setFigureId] = useState<FigureId>('steps');
  const [askedId, setAskedId] = useState<AnswerId>();
  const answer = current?.answers.find(({id}) => id === askedId);
  const requestAnswer = (id: AnswerId): void =>
    props.preview.settings.platform === 'ios'
      ? setAskedId(id)
      : links.push(createLink('answer', id));
  return (
    <>
      <Select
        label="Report"
        value={reportId}
        options={createOptions(REPORT_IDS, getReportName)}
        onChange={setReportId}
      />
      <Select
        label="Figure"
        value={figureId}
        options={createOptions(FIGURE_IDS, metricName)}
        onChange={setFigureId}
      />
      <Actions
        actions={{
          'Open report': () => links.push(createLink('reports', reportId)),
          'Export report': () => links.push(createExportLink(reportId)),
          'Get figure': () => requestAnswer(figureId),
          'Read last workout': () => requestAnswer('lastWorkout'),
        }}
      />
      <Row label="Open a link">
        {id => (
          <input
            id={id}
            defaultValue={createLink('goals')}
            onKeyDown={({key, currentTarget}) =>
              key === 'Enter' && links.push(currentTarget.value)
            }
          />
        )}
      </Row>
      {askedId && (
        <output className="surface surface-speech" aria-label="Siri’s answer">
          {answer?.speech ?? 'Open Daykeel to update today’s figures.'}
          {answer?.value !== undefined && <small>Returns {answer.value}</small>}
        </output>
      )}
    </>
  );
}

export const section: PanelSection = {
  title: 'Voice shortcuts',
  order: 93,
  Body,
};
