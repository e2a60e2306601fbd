import {useLinkTo, type StaticScreenProps} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconDisc} from '../../components/Icon';
import {Loaded} from '../../components/Loaded';
import {getMetricIcon} from '../../components/metricIcons';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAnswer} from '../../hooks/surfaces';
import {metricName} from '../../lib/health/names';
import {getLinkPath} from '../../lib/links/links';
import {METRICS} from '../../models/catalogue';
import type {AnswerId} from '../../models/snapshot';

/** Android's shortcuts can only open a screen, so this one shows what Siri would say. */
export function AnswerScreen({
  route: {
    params: {id},
  },
}: StaticScreenProps<{id: AnswerId}>): ReactElement {
  const {t} = useTranslation('surfaces');
  const linkTo = useLinkTo();
  const load = useAnswer(id);
  const isWorkout = id === 'lastWorkout';
  const speech = load.data?.speech;
  useEffect(() => {
    if (speech) {
      AccessibilityInfo.announceForAccessibility(speech);
    }
  }, [speech]);
  return (
    <Screen title={isWorkout ? t('answer.lastWorkout') : metricName(id)}>
      <Loaded load={load} skeleton={[280]}>
        {({text, link}) => (
          <Card>
            <View className="items-center gap-2 px-2 py-4">
              <IconDisc
                icon={getMetricIcon(isWorkout ? 'workouts' : id)}
                color={isWorkout ? 'workout' : METRICS[id].tone}
                size={64}
              />
              {text !== undefined && (
                <Text variant="hero" className="pt-1 text-center">
                  {text}
                </Text>
              )}
              <Text variant="lead" color="muted" className="text-center">
                {speech}
              </Text>
            </View>
            <Button
              look="tinted"
              label={t('answer.open')}
              onPress={() => linkTo(`/${getLinkPath(link)}`)}
            />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
