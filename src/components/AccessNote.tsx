import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../contexts/CoreContext';
import {
  useOpenHealthSettings,
  useRefresh,
  useRequestHealthAccess,
} from '../hooks/health';
import {isLogged} from '../lib/health/accessRequest';
import type {DataKind} from '../models/catalogue';
import type {ReadState} from '../models/days';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface NoteProps {
  icon: Glyph;
  text?: string;
  link?: string;
  onPress?(): void;
}

/** A quiet line inside a card, which may end in a link. */
export function Note({icon, text, link, onPress}: NoteProps): ReactElement {
  const content = (
    <>
      <Icon icon={icon} color={text ? 'muted' : 'accent'} size={16} />
      <Text variant="small" className="shrink">
        {text !== undefined && `${text} `}
        {link !== undefined && (
          <Text variant="smallLabel" color="accent">
            {link}
          </Text>
        )}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      role="link"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2">
      {content}
    </Touchable>
  ) : (
    <View className="flex-row items-center gap-2">{content}</View>
  );
}

interface Props {
  state: ReadState;
  /** iOS never says that reading was refused, so an empty card offers Settings. */
  isEmpty: boolean;
  kind?: DataKind;
}

/** Says what stands between a card and its data, with the way to mend it. Nothing, if all is well. */
export function AccessNote({
  state: {access, fault, cachedAt, readableFrom},
  isEmpty,
  kind,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const {mutate: openSettings} = useOpenHealthSettings();
  const {mutate: request} = useRequestHealthAccess();
  const {mutate: refresh} = useRefresh();

  if (fault === 'unavailable') {
    return (
      <Note
        icon={Info}
        text={`${t('access.unavailable')}.`}
        link={t('access.setUp')}
        onPress={openSettings}
      />
    );
  }
  if (fault && fault !== 'denied') {
    const text = cachedAt
      ? t('access.cached', {when: format.moment(cachedAt)})
      : t('access.unread');
    return (
      <Note
        icon={History}
        text={text}
        link={t('action.retry')}
        onPress={refresh}
      />
    );
  }
  if (access === 'notAsked') {
    return (
      <Note icon={Lock} link={t('access.ask')} onPress={() => request(kind)} />
    );
  }
  if (fault || access === 'denied' || (access === 'unknown' && isEmpty)) {
    return <Note icon={Lock} link={t('access.allow')} onPress={openSettings} />;
  }
  if (readableFrom) {
    return (
      <Note
        icon={Lock}
        text={t('access.history', {
          date: format.date(readableFrom, 'withYear'),
        })}
        link={t('access.allow')}
        onPress={openSettings}
      />
    );
  }
  return access === 'unsupported' && isEmpty && !(kind && isLogged(kind)) ? (
    <Note icon={Info} text={t('access.unsupported')} />
  ) : null;
}
