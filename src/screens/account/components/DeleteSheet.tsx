import type {ReactElement} from 'react';
import {RequestFailure} from '../../../components/RequestFailure';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  request: {isPending: boolean; error: Error | null};
  onConfirm(): void;
  onClose(): void;
}

/** Confirms a deletion on the server, and offers Retry if it fails. */
export function DeleteSheet({request, ...sheet}: Props): ReactElement {
  return request.error ? (
    <Sheet title={sheet.title} onClose={sheet.onClose}>
      <RequestFailure error={request.error} onRetry={sheet.onConfirm} />
    </Sheet>
  ) : (
    <ConfirmSheet destructive busy={request.isPending} {...sheet} />
  );
}
