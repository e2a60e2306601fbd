import Share from 'react-native-share';
import type {DocumentServices, Sharing} from '../../services/documents';
import appSupport from '../specs/NativeAppSupport';
import {filePicker} from './filePicker';
import {renderImage} from './ImageRenderHost';
import {renderPdf} from './pdf';
import {temporaryFiles} from './temporaryFiles';

const sharing: Sharing = {
  async shareFile(path, mimeType) {
    const {success} = await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
  printPdf: (path, jobName) => appSupport.printPdf(path, jobName),
};

export const documentServices: DocumentServices = {
  temporaryFiles,
  renderer: {renderPdf, renderImage},
  sharing,
  filePicker,
};
