import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {Icon, IconDisc} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {REPORT_ICONS} from '../../../components/metricIcons';
import {Text} from '../../../components/Text';
import {getReportName} from '../../../lib/reports/names';
import {clamp} from '../../../lib/stats';
import {REPORT_IDS, REPORT_TONES, type ReportId} from '../../../models/report';

const LAST_INDEX = REPORT_IDS.length - 1;

/** At a font scale of 1. Below it, the longest report name needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 340;

export interface RowDrag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

interface Props {
  report: ReportId;
  index: number;
  /** The drag in progress, of this row or another. */
  drag?: RowDrag;
  onDrag(drag: RowDrag | undefined): void;
  onMove(toIndex: number): void;
}

/** How far the row at `index` steps aside for the dragged one. */
function getDisplacement(
  index: number,
  {fromIndex, toIndex, rowHeight}: RowDrag,
): number {
  const isPassed =
    index >= Math.min(fromIndex, toIndex) &&
    index <= Math.max(fromIndex, toIndex);
  return isPassed ? Math.sign(fromIndex - index) * rowHeight : 0;
}

/** Moves by its handle, or one position at a time by its arrows. */
export function ReportOrderRow({
  report,
  index,
  drag,
  onDrag,
  onMove,
}: Props): ReactElement {
  const {t} = useTranslation('focus');
  const name = getReportName(report);
  const {width, fontScale} = useWindowDimensions();
  const showsIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  const [rowHeight, setRowHeight] = useState(1);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startY = useRef(0);
  const isDragged = drag?.fromIndex === index;

  function startDrag({nativeEvent}: GestureResponderEvent): boolean {
    startY.current = nativeEvent.pageY;
    onDrag({fromIndex: index, toIndex: index, rowHeight});
    // On Android, `true` stops the scroll view from intercepting the gesture.
    return true;
  }

  function updateDrag({nativeEvent}: GestureResponderEvent): void {
    const rowOffset = clamp(
      (nativeEvent.pageY - startY.current) / rowHeight,
      -index,
      LAST_INDEX - index,
    );
    const toIndex = index + Math.round(rowOffset);
    dragOffset.setValue(rowOffset * rowHeight);
    if (toIndex !== drag?.toIndex) {
      onDrag({fromIndex: index, toIndex, rowHeight});
    }
  }

  function endDrag(): void {
    dragOffset.setValue(0);
    onDrag(undefined);
    if (drag && drag.toIndex !== index) {
      onMove(drag.toIndex);
    }
  }

  const position = {
    zIndex: isDragged ? 1 : 0,
    transform: [
      {translateY: dragOffset},
      {translateY: drag ? getDisplacement(index, drag) : 0},
    ],
  };
  return (
    <Animated.View
      style={position}
      onLayout={({nativeEvent}) => setRowHeight(nativeEvent.layout.height)}>
      <View
        className={`min-h-13 flex-row items-center rounded-lg ${isDragged ? 'bg-tint' : 'bg-card'}`}>
        <View
          testID={`drag-${report}`}
          className={`flex-row items-center gap-1 self-stretch pl-1 ${showsIcon ? 'pr-2.5' : 'pr-1'}`}
          hitSlop={{left: 6, right: 12}}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startDrag}
          onResponderMove={updateDrag}
          onResponderRelease={endDrag}
          onResponderTerminate={endDrag}>
          <Icon icon={GripVertical} color="muted" size={18} />
          {showsIcon && (
            <IconDisc
              icon={REPORT_ICONS[report]}
              color={REPORT_TONES[report]}
            />
          )}
        </View>
        <Text
          variant="label"
          maxFontSizeMultiplier={1.5}
          selectable={false}
          className="-mr-3 w-0 grow">
          {name}
        </Text>
        <IconButton
          icon={ChevronUp}
          ground="none"
          label={t('order.up', {name})}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          ground="none"
          label={t('order.down', {name})}
          disabled={index === LAST_INDEX}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </Animated.View>
  );
}
