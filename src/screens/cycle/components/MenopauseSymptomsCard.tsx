import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {StatGrid} from '../../../components/Figures';
import {Loaded} from '../../../components/Loaded';
import {Meter} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useUndoToast} from '../../../hooks/useUndoToast';
import {useLogHotFlash, useMenopauseSymptoms} from '../../../hooks/menopause';
import {metricName} from '../../../lib/health/names';
import {getIntensityName} from '../../../lib/symptoms/symptoms';
import {INTENSITY} from '../../../models/categories';

function HotFlashChips(): ReactElement {
  const {t} = useTranslation('cycle');
  const {mutate: logHotFlash} = useLogHotFlash();
  const showUndoToast = useUndoToast();
  return (
    <ChipGroup label={t('menopause.quickLog')}>
      {[INTENSITY.mild, INTENSITY.moderate, INTENSITY.severe].map(intensity => (
        <Chip
          key={intensity}
          icon={Plus}
          label={getIntensityName(intensity)}
          name={t('menopause.quickLogName', {
            intensity: getIntensityName(intensity),
          })}
          onPress={() =>
            logHotFlash(intensity, {
              onSuccess: undo =>
                showUndoToast(t('menopause.quickLogged'), undo),
            })
          }
        />
      ))}
    </ChipGroup>
  );
}

export function MenopauseSymptomsCard(): ReactElement {
  const {t} = useTranslation(['cycle', 'common']);
  const format = useFormat();
  const load = useMenopauseSymptoms();
  return (
    <Loaded load={load} skeleton={[320]}>
      {({
        windowDays,
        frequencies,
        freeDayCount,
        hotFlashCountToday,
        readState,
      }) => (
        <Card
          title={t('day.symptoms')}
          aside={t('menopause.symptomsAside', {count: windowDays})}>
          <StatGrid
            stats={[
              {
                label: t('menopause.freeDays'),
                figure: format.figure('count', freeDayCount),
              },
              {
                label: t('menopause.hotFlashesToday'),
                figure: format.figure('count', hotFlashCountToday),
              },
            ]}
          />
          {frequencies.length === 0 && (
            <Text color="muted">{t('menopause.noSymptoms')}</Text>
          )}
          {frequencies.map(({symptom, dayCount}) => (
            <View key={symptom} className="gap-1">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="small">{metricName(symptom)}</Text>
                <Text variant="smallLabel">
                  {t('common:count.day', {count: dayCount})}
                </Text>
              </View>
              <Meter
                color="cycle"
                share={dayCount / windowDays}
                label={metricName(symptom)}
              />
            </View>
          ))}
          <AccessNote
            state={readState}
            kind="hotFlashes"
            isEmpty={frequencies.length === 0}
          />
          <HotFlashChips />
        </Card>
      )}
    </Loaded>
  );
}
