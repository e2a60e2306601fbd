import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {SvgPreview} from '../../../components/documents/SvgPreview';
import {IconButton} from '../../../components/IconButton';
import {Loaded} from '../../../components/Loaded';
import {Notice} from '../../../components/Notice';
import type {WorkoutExportRequest} from '../../../data/workouts/export';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useWorkoutPreview} from '../../../hooks/workoutExport';
import {PAGE_SIZES} from '../../../lib/documents/paper';
import type {PdfContent} from '../../../models/export';

const PREVIEW_HEIGHT = 300;
const DEBOUNCE_MS = 120;

function PagePreview({pdf: {pages, paper}}: {pdf: PdfContent}): ReactElement {
  const {t} = useTranslation('workouts');
  const [chosenIndex, setChosenIndex] = useState(0);
  const index = Math.min(chosenIndex, pages.length - 1);
  return (
    <View className="-mx-3 flex-row items-center">
      {pages.length > 1 && (
        <IconButton
          icon={ChevronLeft}
          ground="none"
          label={t('export.previousPage')}
          disabled={index === 0}
          onPress={() => setChosenIndex(index - 1)}
        />
      )}
      <View className="flex-1">
        <SvgPreview
          image={{svg: pages[index], ...PAGE_SIZES[paper]}}
          label={t('export.pagePreview', {
            page: index + 1,
            count: pages.length,
          })}
          maxHeight={PREVIEW_HEIGHT}
        />
      </View>
      {pages.length > 1 && (
        <IconButton
          icon={ChevronRight}
          ground="none"
          label={t('export.nextPage')}
          disabled={index === pages.length - 1}
          onPress={() => setChosenIndex(index + 1)}
        />
      )}
    </View>
  );
}

/** The PDF or image exactly as it will be exported. */
export function DocumentPreview({
  context,
  options,
}: WorkoutExportRequest): ReactElement {
  const {t} = useTranslation('workouts');
  const load = useWorkoutPreview({
    context,
    options: useDebouncedValue(options, DEBOUNCE_MS),
  });
  return (
    <Loaded load={load} skeleton={[PREVIEW_HEIGHT + 32]}>
      {preview =>
        'message' in preview ? (
          <Notice
            icon={ImageOff}
            color="caution"
            title={t('media.unreadable')}
            body={preview.message}
          />
        ) : (
          <Card>
            {'pages' in preview.content && (
              <PagePreview pdf={preview.content} />
            )}
            {'svg' in preview.content && (
              <SvgPreview
                image={preview.content}
                label={t('export.imagePreview')}
                maxHeight={PREVIEW_HEIGHT}
              />
            )}
          </Card>
        )
      }
    </Loaded>
  );
}
