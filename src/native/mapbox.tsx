import Mapbox, {
  Camera,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  snapshotManager,
  StyleURL,
} from '@rnmapbox/maps';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {PixelRatio, Platform} from 'react-native';
import type {MapSnapshots, StreetMapProps} from '../services/maps';
import appSupport from './specs/NativeAppSupport';

const STYLE_URLS = {light: StyleURL.Outdoors, dark: StyleURL.Dark};
const ROUND_LINE = {lineCap: 'round', lineJoin: 'round'} as const;

const {mapboxToken} = appSupport.getConstants();
let initialization: Promise<void> | undefined;

/** Runs on first use, so the SDK makes no request until a route is shown. */
function initializeMapbox(): Promise<void> {
  initialization ??= Mapbox.setAccessToken(mapboxToken).then(() =>
    Mapbox.setTelemetryEnabled(false),
  );
  return initialization;
}

function MapboxMap({
  size,
  camera,
  scheme,
  lines,
  lineColor,
  casingColor,
  markers,
  onLoadError,
}: StreetMapProps): ReactElement | null {
  const [isInitialized, setIsInitialized] = useState(false);
  const isStyleLoaded = useRef(false);
  useEffect(() => {
    initializeMapbox().then(() => setIsInitialized(true), onLoadError);
  }, [onLoadError]);
  const cameraStop = useMemo(
    () => ({
      centerCoordinate: [camera.center.lon, camera.center.lat],
      zoomLevel: camera.zoom,
    }),
    [camera.center.lon, camera.center.lat, camera.zoom],
  );
  const routeSource = useMemo(() => {
    const coordinates = lines.map(line => line.map(({lat, lon}) => [lon, lat]));
    const casingStyle = {...ROUND_LINE, lineColor: casingColor, lineWidth: 7};
    const lineStyle = {...ROUND_LINE, lineColor, lineWidth: 4};
    return (
      <ShapeSource id="route" shape={{type: 'MultiLineString', coordinates}}>
        <LineLayer id="route-casing" style={casingStyle} />
        <LineLayer id="route-line" style={lineStyle} />
      </ShapeSource>
    );
  }, [lines, lineColor, casingColor]);

  return isInitialized ? (
    <MapView
      style={size}
      styleURL={STYLE_URLS[scheme]}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // A SurfaceView ignores the card's rounded corners on Android.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingStyle={() => (isStyleLoaded.current = true)}
      // The same event reports a single missing tile, which is no reason to drop the map.
      onMapLoadingError={() => !isStyleLoaded.current && onLoadError()}>
      <Camera
        defaultSettings={cameraStop}
        {...cameraStop}
        animationMode="none"
      />
      {routeSource}
      {markers.map(({key, position, anchorY, element}) => (
        <MarkerView
          key={key}
          allowOverlap
          coordinate={[position.lon, position.lat]}
          anchor={{x: 0.5, y: anchorY}}>
          {element}
        </MarkerView>
      ))}
    </MapView>
  ) : null;
}

/** On Android a snapshot's size is in physical pixels, and the library truncates the display's pixel ratio. */
function getSnapshotPixelRatio(): number {
  return Platform.OS === 'android' ? Math.trunc(PixelRatio.get()) : 1;
}

const mapboxSnapshots: MapSnapshots = {
  async takeSnapshot({center, zoom}, {width, height}, scheme) {
    await initializeMapbox();
    return snapshotManager.takeSnap({
      centerCoordinate: [center.lon, center.lat],
      zoomLevel: zoom - Math.log2(getSnapshotPixelRatio()),
      width,
      height,
      styleURL: STYLE_URLS[scheme],
      withLogo: true,
      writeToDisk: false,
    });
  },
};

/** Both are absent in a build without a token, and the app draws routes itself. */
export const StreetMap = mapboxToken ? MapboxMap : undefined;
export const mapSnapshots = mapboxToken ? mapboxSnapshots : undefined;
