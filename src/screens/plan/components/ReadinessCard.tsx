import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import type {PlanOverview} from '../../../data/plan/loadPlan';
import {
  useHasDeniedReadinessInput,
  useReadiness,
  useTrainingPlan,
} from '../../../hooks/plan';
import {findSessionOn} from '../../../lib/plan/schedule';
import {canMakeEasier} from '../../../lib/plan/sessionEdits';
import {describeSession} from '../../../lib/plan/sessionText';
import type {Readiness} from '../../../lib/readiness/readiness';
import {EasierButton} from './EasierButton';
import {SessionLink} from './PlanLinks';
import {ReadinessSheet} from './ReadinessSheet';
import {ReadinessSummary} from './ReadinessSummary';

interface Props {
  /** On Today it also links to the day's session, and is hidden without a single input. */
  placement: 'today' | 'plan';
}

interface ContentProps extends Props {
  readiness: Readiness;
  overview: PlanOverview | undefined;
}

/** Without access, the baseline would never fill. */
function DeniedInputNote(): ReactElement | null {
  return useHasDeniedReadinessInput().data ? (
    <AccessNote state={{access: 'denied'}} isEmpty />
  ) : null;
}

function Content({
  placement,
  readiness,
  overview,
}: ContentProps): ReactElement | null {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const [showsDetail, setShowsDetail] = useState(false);
  const active = overview?.status === 'active' ? overview : undefined;
  const item = active && findSessionOn(active.weeks, active.input.today);
  const showsReadiness = placement === 'plan' || readiness.factors.length > 0;
  const showsSession =
    placement === 'today' &&
    item !== undefined &&
    item.session.state !== 'paused';
  if (!showsReadiness && !showsSession) {
    return null;
  }
  return (
    <Card padding="rows">
      {showsReadiness && (
        <Touchable
          className="flex-row items-center gap-2 py-2"
          onPress={() => setShowsDetail(true)}>
          <ReadinessSummary
            readiness={readiness}
            caption={t('readiness.title')}
          />
          <Icon icon={ChevronRight} color="muted" size={18} />
        </Touchable>
      )}
      {showsReadiness && readiness.level === 'learning' && <DeniedInputNote />}
      {showsReadiness && showsSession && <View className="my-1 h-px bg-line" />}
      {showsSession && (
        <SessionLink
          session={item.session}
          subtitle={t('link.today', {
            detail: describeSession(item.session, format),
          })}
        />
      )}
      {readiness.level === 'below' && item && canMakeEasier(item.session) && (
        <View className="gap-2 pb-2.5">
          <Text variant="small">{t('readiness.offer')}</Text>
          <EasierButton planId={active.input.plan.id} item={item} />
        </View>
      )}
      {showsDetail && (
        <ReadinessSheet
          readiness={readiness}
          onClose={() => setShowsDetail(false)}
        />
      )}
    </Card>
  );
}

export function ReadinessCard({placement}: Props): ReactElement {
  const overview = useTrainingPlan().data;
  return (
    <Loaded load={useReadiness()} skeleton={[100]}>
      {readiness => (
        <Content
          placement={placement}
          readiness={readiness}
          overview={overview}
        />
      )}
    </Loaded>
  );
}
