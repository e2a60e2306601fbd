import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAccount} from '../../hooks/account';
import {AccountActions} from './components/AccountActions';
import {SignedOutNotice} from './components/SignedOutNotice';
import {SyncCard} from './components/SyncCard';

export function AccountScreen(): ReactElement {
  const {t} = useTranslation('account');
  return (
    <Screen title={t('title')}>
      <Loaded load={useAccount()} skeleton={[220, 120]}>
        {account =>
          account ? (
            <>
              <SyncCard account={account} />
              <AccountActions />
            </>
          ) : (
            <SignedOutNotice />
          )
        }
      </Loaded>
    </Screen>
  );
}
