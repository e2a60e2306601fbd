import {fetchAccountData} from '../../api/account/accountApi';
import {textOf} from '../../i18n';
import type {ExportFile} from '../../models/export';
import type {Core} from '../core';
import {callApi} from './account';

/** Everything that the server stores about the account, as a JSON file. */
export async function buildAccountFile(core: Core): Promise<ExportFile> {
  const accountData = await callApi(core, fetchAccountData);
  return {
    name: textOf('account')('download.fileName'),
    content: {format: 'json', data: JSON.stringify(accountData, null, 2)},
  };
}
