import type {TimeSpan} from '../models/time';
import type {MediaAsset} from '../models/workoutRecording';

/** Read-only access to the device's photos and videos. It needs the `photos` permission. */
export interface PhotoLibrary {
  /** The assets captured in `span`, in any order. */
  listAssets(span: TimeSpan): Promise<MediaAsset[]>;
  /**
   * A photo, or a video's first frame, as a `data:` URI without metadata. Its
   * longer side is at most `maxSizePx`. No file remains afterwards.
   */
  readImage(asset: MediaAsset, maxSizePx: number): Promise<string>;
  /** With limited access, shows the system's picker for the assets that the app may read. */
  changeSelection(): Promise<void>;
}
