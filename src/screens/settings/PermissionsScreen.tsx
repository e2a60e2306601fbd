import Bell from 'lucide-react-native/icons/bell';
import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {getMetricIcon} from '../../components/metricIcons';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {PermissionOverview} from '../../data/settings/permissions';
import {
  useOpenHealthSettings,
  useRequestHealthAccess,
} from '../../hooks/health';
import {useChangePermission, usePermissionOverview} from '../../hooks/settings';
import {metricName} from '../../lib/health/names';
import {METRICS} from '../../models/catalogue';

const DEVICE_PERMISSIONS = [
  {kind: 'photos', icon: Images},
  {kind: 'notifications', icon: Bell},
] as const;

function HealthAccessCard({
  health,
}: Pick<PermissionOverview, 'health'>): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {mutate: openHealthSettings} = useOpenHealthSettings();
  const {mutate: requestAccess} = useRequestHealthAccess();
  const hasNoData = health.some(({status}) => status === 'noData');
  const hasDenied = health.some(({status}) => status === 'denied');
  return (
    <Card title={t('permissions.health.title')}>
      <Text variant="small">{t('permissions.health.purpose')}</Text>
      <Button
        compact
        look="tinted"
        label={t(
          hasDenied || hasNoData
            ? 'common:access.allow'
            : 'permissions.health.change',
        )}
        onPress={openHealthSettings}
      />
      <View>
        {health.map(({kind, status}) => (
          <Row
            key={kind}
            icon={getMetricIcon(kind)}
            color={kind === 'workouts' ? 'workout' : METRICS[kind].tone}
            title={metricName(kind)}
            subtitle={t(`permissions.health.status.${status}`)}
            onPress={
              status === 'notAsked' ? () => requestAccess(kind) : undefined
            }
          />
        ))}
      </View>
      {hasNoData && (
        <Text variant="small">{t('permissions.health.noDataNote')}</Text>
      )}
    </Card>
  );
}

export function PermissionsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {mutate: changePermission} = useChangePermission();
  return (
    <Screen title={t('permissions.title')} pullsToRefresh>
      <Loaded load={usePermissionOverview()} skeleton={[150, 640]}>
        {({health, device}) => (
          <>
            <Card padding="rows">
              {DEVICE_PERMISSIONS.map(({kind, icon}) => (
                <Row
                  key={kind}
                  icon={icon}
                  title={t(`permissions.${kind}.title`)}
                  subtitle={t(`permissions.${kind}.subtitle`, {
                    state: t(`permissions.state.${device[kind]}`),
                  })}
                  onPress={() => changePermission(kind)}
                />
              ))}
            </Card>
            <HealthAccessCard health={health} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
