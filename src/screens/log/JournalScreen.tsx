import FolderOpen from 'lucide-react-native/icons/folder-open';
import LockOpen from 'lucide-react-native/icons/lock-open';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from '../../components/AccessNote';
import {AlertRegion} from '../../components/Announcements';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ExportActions} from '../../components/documents/ExportActions';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {RestoreCounts} from '../../data/journal/backup';
import {
  useJournalExport,
  useJournalItemCount,
  useJournalRestore,
} from '../../hooks/journal';
import type {Parsed} from '../../lib/input/parseAmount';

function RestoreResult({
  result,
}: {
  result: Parsed<RestoreCounts>;
}): ReactElement {
  const {t} = useTranslation('log');
  const title = result.ok
    ? t('journal.added', {count: result.value.addedCount})
    : t('journal.notRestored');
  return (
    <AlertRegion
      announcement={title}
      className="gap-0.5 rounded-lg bg-inset p-3">
      <Text variant="label" color={result.ok ? 'good' : 'bad'}>
        {title}
      </Text>
      {!result.ok && <Text variant="small">{result.error}</Text>}
      {result.ok && result.value.skippedCount > 0 && (
        <Text variant="small">
          {t('journal.skipped', {count: result.value.skippedCount})}
        </Text>
      )}
    </AlertRegion>
  );
}

export function JournalScreen(): ReactElement {
  const {t} = useTranslation('log');
  const itemCount = useJournalItemCount();
  const journalExport = useJournalExport();
  const restore = useJournalRestore();
  return (
    <Screen
      title={t('journal.title')}
      footer={
        <ExportActions
          control={journalExport}
          input={itemCount.data ? {kind: 'journal'} : undefined}
          shareLabel={t('journal.save')}
        />
      }>
      <Loaded load={itemCount} skeleton={[250]}>
        {count => (
          <Notice
            icon={NotebookText}
            title={t('journal.count', {count})}
            body={t('journal.about')}>
            {count > 0 && (
              <Note icon={LockOpen} text={t('journal.notEncrypted')} />
            )}
          </Notice>
        )}
      </Loaded>
      <Card title={t('journal.restoreTitle')}>
        <Text color="muted">{t('journal.restoreBody')}</Text>
        {restore.data && <RestoreResult result={restore.data} />}
        <Button
          look="tinted"
          icon={FolderOpen}
          label={t('journal.restore')}
          busy={restore.isPending}
          onPress={restore.mutate}
        />
      </Card>
    </Screen>
  );
}
