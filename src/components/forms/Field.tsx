import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ErrorText} from '../Announcements';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

/** A control with its label above, and its error or hint beneath. */
export function Field({
  label,
  error,
  hint,
  className = '',
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="smallLabel" color="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && <ErrorText>{error}</ErrorText>}
      {error === undefined && hint !== undefined && (
        <Text variant="small">{hint}</Text>
      )}
    </View>
  );
}

export function fieldBox(error: string | undefined, active: boolean): string {
  const resting = active ? 'border-accent' : 'border-inset';
  return `min-h-13 flex-row items-center gap-2 rounded-lg border-2 bg-inset px-3 ${error === undefined ? resting : 'border-bad'}`;
}
