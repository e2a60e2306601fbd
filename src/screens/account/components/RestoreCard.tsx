import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useRestorePurchases} from '../../../hooks/premium';

export function RestoreCard(): ReactElement {
  const {t} = useTranslation('premium');
  const restore = useRestorePurchases();
  return (
    <Card>
      <Text variant="small">{t('terms')}</Text>
      <Button
        compact
        look="tinted"
        label={t('restore')}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </Card>
  );
}
