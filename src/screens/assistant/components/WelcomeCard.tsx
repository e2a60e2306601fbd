import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {SuggestionList, type SuggestionProps} from './Suggestions';

export function WelcomeCard(props: SuggestionProps): ReactElement {
  const {t} = useTranslation('assistant');
  return (
    <Notice
      icon={MessageCircle}
      title={t('welcome.title')}
      body={t('welcome.body')}>
      <SuggestionList {...props} />
    </Notice>
  );
}
