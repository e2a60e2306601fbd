import ChartColumn from 'lucide-react-native/icons/chart-column';
import Images from 'lucide-react-native/icons/images';
import Target from 'lucide-react-native/icons/target';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {RequestFailure} from '../../components/RequestFailure';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import {useFormat} from '../../contexts/CoreContext';
import {useIsSignedIn} from '../../hooks/account';
import {useKeptImages} from '../../hooks/keptImages';
import type {KeptImage} from '../../models/keptImage';
import {KeptImageSheet} from './components/KeptImageSheet';
import {SignedOutNotice} from './components/SignedOutNotice';

function ImageList(): ReactElement {
  const {t} = useTranslation('account');
  const format = useFormat();
  const {data: images, error, isFetching, refetch} = useKeptImages();
  const [selected, setSelected] = useState<KeptImage>();
  const hasFailed = error !== null && !isFetching;
  return (
    <>
      {hasFailed && (
        <Card>
          <RequestFailure error={error} onRetry={() => void refetch()} />
        </Card>
      )}
      {!images && !hasFailed && (
        <Card className="h-28 justify-center">
          <Spinner />
        </Card>
      )}
      {images?.length === 0 && (
        <Notice
          icon={Images}
          title={t('images.emptyTitle')}
          body={t('images.emptyBody')}
        />
      )}
      {images && images.length > 0 && (
        <Card padding="rows">
          {images.map(image => (
            <Row
              key={image.id}
              icon={image.kind === 'chart' ? ChartColumn : Target}
              title={image.title}
              subtitle={t(`images.${image.kind}`, {
                date: format.moment(Date.parse(image.createdAt), 'withYear'),
              })}
              onPress={() => setSelected(image)}
            />
          ))}
        </Card>
      )}
      {selected && (
        <KeptImageSheet
          image={selected}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}

export function KeptImagesScreen(): ReactElement {
  const {t} = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={t('images.title')}>
      {isSignedIn === false ? <SignedOutNotice /> : <ImageList />}
    </Screen>
  );
}
