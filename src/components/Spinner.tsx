import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useLook} from '../contexts/ThemeContext';
import type {ColorName} from '../models/tone';

const DELAY_MS = 400;

/** Appears only once a wait is long enough to notice. */
export function Spinner({
  color = 'accent',
}: {
  color?: ColorName;
}): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useLook();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return due ? (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('loading')}
      color={colors[color]}
    />
  ) : null;
}
