import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {listStepLines} from '../../../lib/plan/sessionText';
import {buildStructure, flattenSteps} from '../../../lib/plan/steps';
import type {Prescription} from '../../../models/planSchedule';

/** A structured session's effort profile and its parts. Nothing for a steady session. */
export function SessionSteps({
  session,
}: {
  session: Prescription;
}): ReactElement | null {
  const lines = listStepLines(session, useFormat());
  return lines.length === 0 ? null : (
    <View className="gap-2 rounded-xl bg-inset p-3">
      <View aria-hidden className="mb-1 h-10 flex-row items-end gap-0.5">
        {flattenSteps(buildStructure(session)).map((step, index) => (
          <View
            key={index}
            className={`rounded-sm ${step.phase === 'work' ? 'h-10 bg-workout' : 'h-5 bg-workout/30'}`}
            style={{flex: step.durationS}}
          />
        ))}
      </View>
      {lines.map(({label, detail}) => (
        <View
          key={label}
          accessible
          className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label">{label}</Text>
          <Text color="muted">{detail}</Text>
        </View>
      ))}
    </View>
  );
}
