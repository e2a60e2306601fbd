import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useBreaks} from '../../hooks/goals';
import type {Break} from '../../models/break';
import {BreakForm} from './components/BreakForm';

/** `id` edits a break; `start` and `reason` prefill a new one. */
type Params = Partial<Pick<Break, 'id' | 'start' | 'reason'>> | undefined;

export function BreakScreen({
  route: {params},
}: StaticScreenProps<Params>): ReactElement {
  const {t} = useTranslation('goals');
  const load = useBreaks();
  if (params?.id !== undefined && load.state !== 'ready') {
    return (
      <Screen title={t('break.edit')}>
        <Loaded load={load}>{() => null}</Loaded>
      </Screen>
    );
  }
  const stored = load.data?.find(({id}) => id === params?.id);
  return (
    <BreakForm stored={stored} start={params?.start} reason={params?.reason} />
  );
}
