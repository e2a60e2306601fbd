import ChartColumn from 'lucide-react-native/icons/chart-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useSetConsent} from '../../../hooks/assistant';

interface Props {
  /** Called once the consent is saved. */
  onAgree(): void;
  onClose(): void;
}

export function ConsentSheet({onAgree, onClose}: Props): ReactElement {
  const {t} = useTranslation('assistant');
  const setConsent = useSetConsent();
  const footer = (
    <>
      <Button
        label={t('consent.agree')}
        busy={setConsent.isPending}
        onPress={() => setConsent.mutate(true, {onSuccess: onAgree})}
      />
      <Button label={t('consent.decline')} look="tinted" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('consent.title')} onClose={onClose} footer={footer}>
      <Text>{t('consent.body')}</Text>
      <View>
        <Row
          icon={ChartColumn}
          title={t('consent.sentTitle')}
          subtitle={t('consent.sentBody')}
        />
        <Row
          icon={Smartphone}
          title={t('consent.notSentTitle')}
          subtitle={t('consent.notSentBody')}
        />
        <Row
          icon={ShieldCheck}
          title={t('consent.keptTitle')}
          subtitle={t('consent.keptBody')}
        />
      </View>
      <Text variant="small">{t('consent.withdraw')}</Text>
    </Sheet>
  );
}
