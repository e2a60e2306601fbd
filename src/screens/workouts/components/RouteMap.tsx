import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Drawing, Measured} from '../../../components/charts/Drawing';
import {Touchable} from '../../../components/Touchable';
import {useFormat, usePlatformViews} from '../../../contexts/CoreContext';
import {useLook} from '../../../contexts/ThemeContext';
import {useIsOnline} from '../../../hooks/network';
import {
  createCursorMarker,
  getMarkerOrigin,
  type RouteMarker,
} from '../../../lib/workouts/map/markers';
import {
  MAX_TILE_LATITUDE,
  unwrapLongitude,
} from '../../../lib/workouts/map/projection';
import {
  layoutRouteMap,
  type RouteMapContent,
} from '../../../lib/workouts/map/routeMap';
import {describeMedia, formatWorkoutTime} from '../../../lib/workouts/names';
import {
  isPointVisible,
  type TrimmedRoute,
} from '../../../lib/workouts/trimRoute';
import type {RoutePoint} from '../../../models/workout';
import type {Coordinate, WorkoutMedia} from '../../../models/workoutRecording';

const MAP_HEIGHT = 236;

interface Props extends RouteMapContent {
  /** Shown only while it lies on the visible route. */
  cursor?: RoutePoint;
  onOpenMedia?(item: WorkoutMedia): void;
}

function Marker({
  marker: {scene, media},
  workout,
  onOpenMedia,
}: Pick<Props, 'workout' | 'onOpenMedia'> & {
  marker: RouteMarker;
}): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  if (!media || !onOpenMedia) {
    return <Drawing scene={scene} />;
  }
  const description =
    media.length === 1
      ? describeMedia(media[0], workout, format)
      : t('media.group', {
          count: media.length,
          time: formatWorkoutTime(workout, media[0].takenAt, format),
        });
  return (
    <Touchable
      aria-label={t('map.pin', {description})}
      onPress={() => onOpenMedia(media[0])}>
      <Drawing scene={scene} />
    </Touchable>
  );
}

function toContinuousLines(
  {segments}: TrimmedRoute,
  centerLon: number,
): Coordinate[][] {
  return segments
    .filter(segment => segment.length > 1)
    .map(segment =>
      segment.map(({lat, lon}) => ({
        lat,
        lon: unwrapLongitude(lon, centerLon),
      })),
    );
}

function SizedRouteMap({
  workout,
  route,
  track,
  media,
  cursor,
  onOpenMedia,
  width,
}: Props & {width: number}): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const {scheme, colors} = useLook();
  const {StreetMap} = usePlatformViews();
  const isOnline = useIsOnline();
  const [hasLoadError, setHasLoadError] = useState(false);
  const handleLoadError = useCallback(() => setHasLoadError(true), []);
  const {size, camera, project, markers, scene, lines} = useMemo(() => {
    const layout = layoutRouteMap(
      {workout, route, track, media},
      {width, height: MAP_HEIGHT},
      format,
    );
    return {
      ...layout,
      scene: {
        ...layout.size,
        shapes: [...layout.backdropShapes, ...layout.routeShapes],
      },
      lines: StreetMap
        ? toContinuousLines(route, layout.camera.center.lon)
        : [],
    };
  }, [workout, route, track, media, width, format, StreetMap]);

  const allMarkers = [
    ...markers,
    ...(isPointVisible(route, cursor) ? [createCursorMarker(cursor)] : []),
  ].map(marker => ({
    ...marker,
    element: (
      <Marker marker={marker} workout={workout} onOpenMedia={onOpenMedia} />
    ),
  }));

  if (
    StreetMap &&
    isOnline &&
    !hasLoadError &&
    Math.abs(camera.center.lat) <= MAX_TILE_LATITUDE
  ) {
    return (
      <StreetMap
        size={size}
        camera={camera}
        scheme={scheme}
        lines={lines}
        lineColor={colors.workout}
        casingColor={colors.card}
        markers={allMarkers}
        onLoadError={handleLoadError}
      />
    );
  }
  return (
    <>
      <View accessible role="img" aria-label={t('map.label')}>
        <Drawing scene={scene} />
      </View>
      {allMarkers.map(marker => {
        const {x, y} = getMarkerOrigin(marker, project);
        return (
          <View key={marker.key} className="absolute" style={{left: x, top: y}}>
            {marker.element}
          </View>
        );
      })}
    </>
  );
}

/** Mapbox where a token and a network allow it, and otherwise our own drawing. */
export function RouteMap(props: Props): ReactElement {
  return (
    <View className="overflow-hidden rounded-lg bg-inset">
      <Measured height={MAP_HEIGHT}>
        {width => <SizedRouteMap {...props} width={width} />}
      </Measured>
    </View>
  );
}
