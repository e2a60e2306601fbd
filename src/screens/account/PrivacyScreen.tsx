import AtSign from 'lucide-react-native/icons/at-sign';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';

const ITEM_ICONS = {
  samples: HeartPulse,
  photos: Camera,
  files: FileText,
  identity: AtSign,
  records: Target,
  purchases: Receipt,
  questions: MessageCircle,
  meals: Utensils,
  images: Images,
  maps: MapIcon,
};

const SECTIONS = [
  {id: 'never', color: 'good', items: ['samples', 'photos', 'files']},
  {
    id: 'signedIn',
    color: 'accent',
    items: ['identity', 'records', 'purchases'],
  },
  {
    id: 'onRequest',
    color: 'activity',
    items: ['questions', 'meals', 'images', 'maps'],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  return (
    <Screen title={t('privacy.title')}>
      <Notice
        icon={ShieldCheck}
        color="good"
        title={t('privacy.heading')}
        body={t('privacy.summary')}
      />
      {SECTIONS.map(({id, color, items}) => (
        <Card key={id} padding="rows" title={t(`privacy.${id}Title`)}>
          {items.map(item => (
            <Row
              key={item}
              icon={ITEM_ICONS[item]}
              color={color}
              title={t(`privacy.item.${item}.title`)}
              subtitle={t(`privacy.item.${item}.body`)}
            />
          ))}
        </Card>
      ))}
      <Card>
        <Text variant="small">
          {t('privacy.control')} {t('common:disclaimer')}
        </Text>
      </Card>
    </Screen>
  );
}
