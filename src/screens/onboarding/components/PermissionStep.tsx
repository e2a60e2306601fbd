import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useStorePlatform} from '../../../hooks/onboarding';
import {Illustration, type Emblem} from './Illustration';
import {StepHeader} from './StepHeader';

interface Props {
  step: 'health' | 'photos' | 'notifications';
  subtitle: string;
  emblems: readonly Emblem[];
  /** Absent if there is nothing to request. */
  request?: {label: string; busy: boolean; onPress(): void};
  onSkip(): void;
  children: ReactNode;
}

export function PermissionStep({
  step,
  subtitle,
  emblems,
  request,
  onSkip,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  // App Review guideline 5.1.1(iv): one neutral button leads to the system sheet, where the user can refuse.
  const isNeutral = useStorePlatform() === 'ios' && step !== 'notifications';
  const footer =
    request && !isNeutral ? (
      <>
        <Button {...request} />
        <Button compact look="quiet" label={t('skip')} onPress={onSkip} />
      </>
    ) : (
      <Button
        label={t('common:action.continue')}
        busy={request?.busy}
        onPress={request?.onPress ?? onSkip}
      />
    );
  return (
    <Screen footer={footer}>
      <StepHeader step={step} title={t(`${step}.title`)} />
      <Text className="px-2">{subtitle}</Text>
      <Illustration emblems={emblems} />
      {children}
    </Screen>
  );
}
