import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {SvgPreview} from '../../../components/documents/SvgPreview';
import {Loaded} from '../../../components/Loaded';
import {PaywallButton, PremiumLock} from '../../../components/PremiumLock';
import {Screen} from '../../../components/Screen';
import {usePreviewPage} from '../../../hooks/documents';
import type {ReportId} from '../../../models/report';

const PREVIEW_HEIGHT = 460;

/** Without premium: the lock, and the first PDF page of `reportId` for the free range. */
export function LockedExportView({
  reportId,
}: {
  reportId: ReportId;
}): ReactElement {
  const {t} = useTranslation('documents');
  const load = usePreviewPage(reportId);
  return (
    <Screen
      title={t('screen.title')}
      footer={<PaywallButton feature="export" />}>
      <PremiumLock compact feature="export" />
      <Loaded load={load} skeleton={[PREVIEW_HEIGHT]}>
        {page => (
          <Card title={t('preview.title')} aside={t('preview.period')}>
            <SvgPreview
              image={page}
              label={t('preview.label')}
              maxHeight={PREVIEW_HEIGHT}
            />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
