import type {Address} from '../preview/address';
import {keepDroppedFile} from '../preview/droppedFile';
import {showProblem} from '../preview/notice';

/** Starts the app on the file, as its owner would find it just after its last sample. */
export function openFile(address: Address, file?: File): void {
  if (file) {
    keepDroppedFile(file).then(
      () => address.open({file: file.name, now: '', focus: ''}, '/'),
      showProblem,
    );
  }
}
