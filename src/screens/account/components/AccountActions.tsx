import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ExportActions} from '../../../components/documents/ExportActions';
import {Row} from '../../../components/Row';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {
  useAccountDownload,
  useDeleteAccount,
  usePendingCount,
  useSignOut,
} from '../../../hooks/account';
import {DeleteSheet} from './DeleteSheet';

interface SheetProps {
  onClose(): void;
}

function DownloadSheet({onClose}: SheetProps): ReactElement {
  const {t} = useTranslation('account');
  const control = useAccountDownload();
  return (
    <Sheet
      title={t('download.title')}
      onClose={onClose}
      footer={
        <ExportActions
          control={control}
          input={{kind: 'json'}}
          shareLabel={t('download.confirm')}
        />
      }>
      <Text color="muted">{t('download.body')}</Text>
    </Sheet>
  );
}

function SignOutSheet({onClose}: SheetProps): ReactElement {
  const {t} = useTranslation('account');
  const signOut = useSignOut();
  const count = usePendingCount();
  const pendingNote = count ? `\n\n${t('signOut.pending', {count})}` : '';
  return (
    <ConfirmSheet
      title={t('signOut.question')}
      body={t('signOut.body') + pendingNote}
      confirmLabel={t('signOut.title')}
      busy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    />
  );
}

function DeleteAccountSheet({onClose}: SheetProps): ReactElement {
  const {t} = useTranslation('account');
  const deletion = useDeleteAccount();
  return (
    <DeleteSheet
      title={t('delete.question')}
      body={t('delete.body')}
      confirmLabel={t('delete.confirm')}
      request={deletion}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}

export function AccountActions(): ReactElement {
  const {t} = useTranslation('account');
  const [sheet, setSheet] = useState<'download' | 'signOut' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <>
      <Card padding="rows">
        <Row
          icon={Download}
          title={t('download.title')}
          subtitle={t('download.subtitle')}
          onPress={() => setSheet('download')}
        />
        <Row
          icon={LogOut}
          title={t('signOut.title')}
          onPress={() => setSheet('signOut')}
        />
      </Card>
      <Card padding="rows">
        <Row
          icon={Trash}
          color="bad"
          title={t('delete.title')}
          onPress={() => setSheet('delete')}
        />
      </Card>
      {sheet === 'download' && <DownloadSheet onClose={closeSheet} />}
      {sheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
