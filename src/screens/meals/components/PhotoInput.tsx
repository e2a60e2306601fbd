import ImageOff from 'lucide-react-native/icons/image-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import Soup from 'lucide-react-native/icons/soup';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertRegion} from '../../../components/Announcements';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useAnalyzePhotos, useMealCapabilities} from '../../../hooks/meals';
import type {MealAnalysis} from '../../../models/meal';
import {InputFrame, type InputProps} from './InputFrame';
import {PhotosCard} from './PhotosCard';

function CapabilitiesCard(): ReactElement {
  const {t} = useTranslation('meals');
  const capabilities = useMealCapabilities().data;
  const knownState = capabilities?.readsPlates ? 'yes' : 'no';
  return (
    <Card padding="rows" title={t('photos.capabilities')}>
      <Row
        icon={ScanText}
        color="nutrition"
        title={t('photos.labels')}
        subtitle={t('photos.labelsHint')}
      />
      <Row
        icon={Soup}
        color={capabilities?.readsPlates ? 'nutrition' : 'muted'}
        title={t('photos.plates')}
        subtitle={t(
          `photos.platesHint.${capabilities ? knownState : 'unknown'}`,
        )}
      />
    </Card>
  );
}

export function PhotoInput(props: InputProps): ReactElement {
  const {t} = useTranslation('meals');
  const {photos, requestKey} = props.draft;
  const analysis = useAnalyzePhotos();
  const [submittedKey, setSubmittedKey] = useState<string>();
  const isSubmitted = submittedKey === requestKey;

  function startAnalysis(): Promise<MealAnalysis> | undefined {
    setSubmittedKey(requestKey);
    return photos.length > 0 ? analysis.mutateAsync() : undefined;
  }

  return (
    <InputFrame
      {...props}
      mode="photos"
      request={analysis}
      startAnalysis={startAnalysis}>
      {isSubmitted &&
        photos.length > 0 &&
        analysis.data?.items.length === 0 && (
          <Card>
            <AlertRegion
              announcement={t('photos.unreadTitle', {count: photos.length})}>
              <Row
                icon={ImageOff}
                color="caution"
                title={t('photos.unreadTitle', {count: photos.length})}
                subtitle={t('photos.unreadBody')}
              />
            </AlertRegion>
            <Button
              compact
              look="tinted"
              label={t('photos.describeInstead')}
              onPress={() => props.onModeChange('text')}
            />
          </Card>
        )}
      <PhotosCard
        photos={photos}
        error={
          isSubmitted && photos.length === 0 ? t('photos.none') : undefined
        }
      />
      <CapabilitiesCard />
    </InputFrame>
  );
}
