import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestPermission} from '../../../hooks/onboarding';
import type {PermissionKind} from '../../../services/permissions';
import type {Emblem} from './Illustration';
import {PermissionStep} from './PermissionStep';
import {ReasonsCard, type Reason} from './ReasonsCard';

interface Props {
  kind: Extract<PermissionKind, 'photos' | 'notifications'>;
  emblems: readonly Emblem[];
  reasons: readonly Reason[];
  /** Called whether the permission is granted, refused or skipped. */
  onDone(): void;
}

export function SystemPermissionStep({
  kind,
  emblems,
  reasons,
  onDone,
}: Props): ReactElement {
  const {t} = useTranslation('onboarding');
  const permission = useRequestPermission(kind);
  const request = {
    label: t(`${kind}.allow`),
    busy: permission.isPending,
    onPress: () => permission.mutate(undefined, {onSettled: onDone}),
  };
  return (
    <PermissionStep
      step={kind}
      subtitle={t(`${kind}.subtitle`)}
      emblems={emblems}
      request={request}
      onSkip={onDone}>
      <ReasonsCard reasons={reasons} />
    </PermissionStep>
  );
}
