import type {ReactElement} from 'react';
import {getFocusName} from '../../../src/lib/focus/focusText';
import {FOCUS_IDS} from '../../../src/models/focus';
import type {PersonaId} from '../../personas';
import {showProblem} from '../../preview/notice';
import {Actions, Select} from '../controls';
import {FileSummary} from '../FileSummary';
import {openFile} from '../openFile';
import type {PanelProps, PanelSection} from '../section';

const PERSONAS: Record<PersonaId, string> = {
  everyday: 'Everyday',
  runner: 'Runner',
  'shift-worker': 'Shift worker',
  glucose: 'Glucose',
  cycle: 'Cycle',
  pregnant: 'Pregnant',
  menopause: 'Menopause',
  sparse: 'Sparse',
  empty: 'Empty',
  decade: 'Decade',
};

const BEGINNINGS = {
  '': 'Onboarding',
  ...Object.fromEntries(FOCUS_IDS.map(id => [id, `Plan: ${getFocusName(id)}`])),
};

function Body({
  preview: {address, settings, file, erase},
}: PanelProps): ReactElement {
  function begin(focus?: string): void {
    erase().then(() => address.open({focus}, '/'), showProblem);
  }

  return (
    <>
      <Select<string>
        label="Persona"
        value={file ? '' : settings.persona}
        options={{...(file && {'': file.name}), ...PERSONAS}}
        onChange={persona =>
          address.open({persona, file: '', ...(file && {now: ''})}, file && '/')
        }
      />
      <Select<string>
        label="Start afresh at"
        value={settings.focus ?? ''}
        options={BEGINNINGS}
        onChange={begin}
      />
      {file && <FileSummary file={file} />}
      <label className="panel-drop">
        <strong>Drop in a file, or choose one</strong>
        An Apple Health zip or xml, or a .gpx track. It stays in this browser.
        <input
          type="file"
          accept=".zip,.xml,.gpx"
          onChange={event => openFile(address, event.target.files?.[0])}
        />
      </label>
      <Actions
        actions={{
          'Reset storage': () => begin(settings.focus),
        }}
      />
    </>
  );
}

export const section: PanelSection = {title: 'Person', order: 10, Body};
