import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ColorName} from '../models/tone';
import {Button} from './Button';
import {Card} from './Card';
import {IconDisc, type Glyph} from './Icon';
import {Text} from './Text';

interface Props {
  icon: Glyph;
  color?: ColorName;
  title: string;
  body?: string;
  action?: {label: string; onPress(): void};
  children?: ReactNode;
}

/** A card for when there is nothing to show: why, and what to do next. */
export function Notice({
  icon,
  color,
  title,
  body,
  action,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <View className="items-center gap-2 px-2 pb-1 pt-3">
        <IconDisc icon={icon} color={color} size={64} />
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          className="pt-1 text-center">
          {title}
        </Text>
        {body !== undefined && (
          <Text color="muted" className="max-w-full text-center">
            {body}
          </Text>
        )}
      </View>
      {action && <Button look="tinted" {...action} />}
      {children}
    </Card>
  );
}

export function Failure({
  onRetry,
  title,
  body,
}: {
  onRetry(): void;
  title?: string;
  body?: string;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      icon={CloudAlert}
      color="caution"
      title={title ?? t('failure.title')}
      body={body ?? t('failure.body')}
      action={{label: t('action.retry'), onPress: onRetry}}
    />
  );
}
