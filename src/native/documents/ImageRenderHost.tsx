import {useSyncExternalStore, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {createEmitter} from '../../data/emitter';
import {buildImageHtml, parseImageMessage} from '../../lib/documents/html';
import type {ImageContent} from '../../models/export';

interface RenderRequest {
  id: number;
  source: {html: string};
  resolve(message: string): void;
  reject(error: Error): void;
}

const RENDER_TIMEOUT_MS = 30_000;

const requestChanges = createEmitter();
let activeRequest: RenderRequest | undefined;
let requestCount = 0;

function setActiveRequest(request: RenderRequest | undefined): void {
  activeRequest = request;
  requestChanges.emit();
}

/** Requires a mounted `ImageRenderHost`. */
export async function renderImage(content: ImageContent): Promise<string> {
  const timer = setTimeout(
    () =>
      activeRequest?.reject(
        new Error(`Image rendering timed out after ${RENDER_TIMEOUT_MS} ms.`),
      ),
    RENDER_TIMEOUT_MS,
  );
  try {
    const source = {html: buildImageHtml(content)};
    const message = await new Promise<string>((resolve, reject) =>
      setActiveRequest({id: ++requestCount, source, resolve, reject}),
    );
    return parseImageMessage(message);
  } finally {
    clearTimeout(timer);
    setActiveRequest(undefined);
  }
}

const styles = StyleSheet.create({
  // Inside the window and not fully transparent: the system suspends a web view that it considers hidden.
  host: {position: 'absolute', width: 1, height: 1, opacity: 0.01},
});

/** Mounts an invisible web view for the duration of each `renderImage` call. */
export function ImageRenderHost(): ReactElement | null {
  const request = useSyncExternalStore(
    requestChanges.subscribe,
    () => activeRequest,
  );
  if (!request) {
    return null;
  }
  const handleFailure = (): void =>
    request.reject(new Error('The image web view failed or was terminated.'));
  return (
    <View aria-hidden pointerEvents="none" style={styles.host}>
      <WebView
        key={request.id}
        originWhitelist={['*']}
        source={request.source}
        cacheEnabled={false}
        textZoom={100}
        onMessage={event => request.resolve(event.nativeEvent.data)}
        onError={handleFailure}
        onContentProcessDidTerminate={handleFailure}
        onRenderProcessGone={handleFailure}
      />
    </View>
  );
}
