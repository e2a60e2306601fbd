import Sparkles from 'lucide-react-native/icons/sparkles';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote, Note} from '../../../components/AccessNote';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useFocusChoices} from '../../../hooks/focus';
import {chunk} from '../../../lib/collections';
import {FOCUS_IDS, type FocusId} from '../../../models/focus';
import {FocusTile} from './FocusTile';

const TILE_ROWS = chunk(FOCUS_IDS, 2);

interface Props {
  /** The screen's standard header. Onboarding passes its own `header` instead. */
  title?: string;
  header?: ReactNode;
  subtitle: string;
  current?: FocusId;
  onChoose(focus: FocusId): void;
  /** Shown beneath the tiles. */
  children?: ReactNode;
}

export function FocusChooser({
  title,
  header,
  subtitle,
  current,
  onChoose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('focus');
  const load = useFocusChoices();
  const suggestion = load.data?.suggestion;
  const [chosen, setChosen] = useState<FocusId>();
  const selected = chosen ?? current ?? suggestion?.focus;

  function getBadge(focus: FocusId): string | undefined {
    if (focus === current) {
      return t('choose.current');
    }
    return focus === suggestion?.focus ? t('choose.suggested') : undefined;
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('choose.submit')}
          disabled={!selected}
          onPress={() => selected && onChoose(selected)}
        />
      }>
      {header}
      <Text className="px-2 pb-1">{subtitle}</Text>
      {load.data?.blockedState && (
        <Card padding="none" className="px-4 pb-0.5 pt-3">
          <Text variant="small">{t('choose.unread')}</Text>
          <AccessNote state={load.data.blockedState} isEmpty />
        </Card>
      )}
      <View
        role="radiogroup"
        aria-label={t('choose.title')}
        aria-busy={load.state === 'loading'}
        className="gap-2.5">
        {TILE_ROWS.map(row => (
          <View key={row[0]} className="flex-row gap-2.5">
            {row.map(focus => (
              <FocusTile
                key={focus}
                focus={focus}
                figure={load.data?.figures[focus]}
                badge={getBadge(focus)}
                isSelected={focus === selected}
                onPress={() => setChosen(focus)}
              />
            ))}
          </View>
        ))}
      </View>
      {suggestion && (
        <Card padding="none" className="px-4 py-3">
          <Note icon={Sparkles} text={suggestion.reason} />
        </Card>
      )}
      {children}
    </Screen>
  );
}
