import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessNote, Note} from '../../../components/AccessNote';
import {useFormat} from '../../../contexts/CoreContext';
import {useOpenHealthSettings} from '../../../hooks/health';
import {findSharedReadProblem} from '../../../lib/today/readProblem';
import {HOUR_MS} from '../../../models/time';
import type {BandId, Timeline} from '../../../models/timeline';

interface Props {
  timeline: Timeline;
  possiblyDenied: BandId[];
}

/** Explains whatever makes the timeline incomplete or unusual. Renders nothing on an ordinary day. */
export function TimelineNotes({timeline, possiblyDenied}: Props): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const {mutate: openHealthSettings} = useOpenHealthSettings();
  const readProblem = findSharedReadProblem(timeline);
  const hours = (timeline.end - timeline.start) / HOUR_MS;
  const isEmpty = timeline.bands.every(({items}) => items.length === 0);
  return (
    <>
      {hours !== 24 && (
        <Note
          icon={Clock}
          text={t('timeline.clockChange', {hours: format.trimmed(hours, 2)})}
        />
      )}
      {readProblem && <AccessNote state={readProblem} isEmpty={false} />}
      {isEmpty && !readProblem && (
        <Note
          icon={Info}
          text={t(
            timeline.now < timeline.end
              ? 'timeline.emptyToday'
              : 'timeline.emptyDay',
          )}
          link={t('common:action.log')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Log'})}
        />
      )}
      {possiblyDenied.length > 0 && (
        <Note
          icon={Lock}
          text={t('timeline.possiblyDenied', {
            bands: format.list(possiblyDenied.map(id => t(`band.${id}`))),
          })}
          link={t('common:access.allow')}
          onPress={openHealthSettings}
        />
      )}
    </>
  );
}
