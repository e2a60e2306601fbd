import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';

const STEPS = ['health', 'photos', 'notifications', 'focus', 'plan'] as const;
export type OnboardingStep = (typeof STEPS)[number];

export function StepHeader({
  step,
  title,
}: {
  step: OnboardingStep;
  title: string;
}): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View className="-mb-1.5 gap-1 pt-2">
      <View className="-ml-2 flex-row items-center pr-2">
        <IconButton
          icon={ChevronLeft}
          ground="none"
          label={t('common:action.back')}
          onPress={navigation.goBack}
        />
        <View
          accessible
          role="img"
          aria-label={t('step', {step: stepIndex + 1, total: STEPS.length})}
          className="flex-1 flex-row gap-1.5">
          {STEPS.map((id, index) => (
            <View
              key={id}
              className={`h-1 flex-1 rounded-full ${index <= stepIndex ? 'bg-accent' : 'bg-ink/15'}`}
            />
          ))}
        </View>
      </View>
      <Text
        variant="title"
        role="heading"
        maxFontSizeMultiplier={1.4}
        className="px-2">
        {title}
      </Text>
    </View>
  );
}
