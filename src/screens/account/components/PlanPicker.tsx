import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FigureText} from '../../../components/Figures';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {
  SUBSCRIPTION_PLANS,
  type SubscriptionPlan,
} from '../../../models/premium';

interface Props {
  prices: Record<SubscriptionPlan, string>;
  value: SubscriptionPlan;
  onChange(plan: SubscriptionPlan): void;
}

export function PlanPicker({prices, value, onChange}: Props): ReactElement {
  const {t} = useTranslation('premium');
  return (
    <View
      role="radiogroup"
      aria-label={t('plans')}
      className="flex-row flex-wrap gap-2.5">
      {SUBSCRIPTION_PLANS.map(plan => {
        const isSelected = plan === value;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(plan)}
            className={`min-w-[47%] max-w-full grow gap-0.5 rounded-card border-2 bg-card px-3 py-2.5 ${isSelected ? 'border-accent' : 'border-card'}`}>
            <View className="flex-row items-center justify-between gap-2">
              <Text variant="label">{t(`plan.${plan}.name`)}</Text>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'muted'}
              />
            </View>
            <FigureText
              figure={{value: prices[plan], unit: t(`plan.${plan}.period`)}}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
