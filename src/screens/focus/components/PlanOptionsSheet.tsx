import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Compass from 'lucide-react-native/icons/compass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import type {FocusId} from '../../../models/focus';

interface Props {
  focus: FocusId;
  onClose(): void;
}

export function PlanOptionsSheet({focus, onClose}: Props): ReactElement {
  const {t} = useTranslation('focus');
  const {navigate} = useNavigation();
  const options = [
    {id: 'change', icon: Compass, open: () => navigate('ChangeFocus')},
    {
      id: 'refit',
      icon: Sparkles,
      open: () => navigate('ReviewPlan', {focusId: focus, isRefit: true}),
    },
    {id: 'order', icon: ArrowUpDown, open: () => navigate('ReportOrder')},
    {id: 'about', icon: User, open: () => navigate('AboutYou')},
  ] as const;
  return (
    <Sheet title={t('options.title')} onClose={onClose}>
      <View>
        {options.map(({id, icon, open}) => (
          <Row
            key={id}
            icon={icon}
            title={t(`options.${id}`)}
            subtitle={t(`options.${id}Hint`)}
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
