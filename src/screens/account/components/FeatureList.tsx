import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import type {Glyph} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {unique} from '../../../lib/collections';
import {PREMIUM_FEATURES, type PremiumFeature} from '../../../models/premium';
import type {Tone} from '../../../models/tone';

const FEATURE_ICONS: Record<PremiumFeature, {icon: Glyph; color: Tone}> = {
  history: {icon: ChartLine, color: 'sleep'},
  insights: {icon: Lightbulb, color: 'activity'},
  plan: {icon: CalendarCheck, color: 'workout'},
  export: {icon: FileText, color: 'heart'},
  credits: {icon: MessageCircle, color: 'medication'},
};

/** What premium unlocks, starting with `firstFeature`. */
export function FeatureList({
  firstFeature = 'history',
}: {
  firstFeature?: PremiumFeature;
}): ReactElement {
  const {t} = useTranslation('premium');
  return (
    <Card padding="rows">
      {unique([firstFeature, ...PREMIUM_FEATURES]).map(feature => (
        <Row
          key={feature}
          {...FEATURE_ICONS[feature]}
          title={t(`feature.${feature}.title`)}
          subtitle={t(`feature.${feature}.body`)}
        />
      ))}
    </Card>
  );
}
