import type {ReactElement} from 'react';
import {Select} from '../controls';
import type {PanelProps, PanelSection} from '../section';

const OUTCOMES = {
  succeed: 'Succeeds',
  cancel: 'Cancelled',
  diskFull: 'Disk full',
};

function getOutcome({preview}: PanelProps): keyof typeof OUTCOMES {
  const flag = preview.address.get('export');
  return flag === 'cancel' || flag === 'diskFull' ? flag : 'succeed';
}

function Body(props: PanelProps): ReactElement {
  return (
    <Select
      label="Sharing a file"
      value={getOutcome(props)}
      options={OUTCOMES}
      onChange={outcome =>
        props.preview.address.set({
          export: outcome === 'succeed' ? '' : outcome,
        })
      }
    />
  );
}

export const section: PanelSection = {
  title: 'Exports',
  order: 70,
  Body,
  apply(props) {
    const {documentState} = props.services;
    documentState.cancelsShare = getOutcome(props) === 'cancel';
    documentState.isDiskFull = getOutcome(props) === 'diskFull';
  },
};
