import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Load} from '../hooks/useCoreQuery';
import {Boundary} from './Boundary';
import {Failure} from './Notice';
import {Meter} from './Progress';

function Skeleton({
  height,
  progress = 0,
}: {
  height: number;
  progress?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      aria-busy
      className="gap-3 overflow-hidden rounded-card bg-card p-4"
      style={{height}}>
      <View
        accessible
        role="img"
        aria-label={t('loading')}
        className="flex-row items-center gap-2.5">
        <View className="h-9 w-9 rounded-full bg-inset" />
        <View className="h-4 w-32 rounded-full bg-inset" />
      </View>
      {height > 100 && <View className="flex-1 rounded-lg bg-inset" />}
      {progress > 0 && <Meter share={progress} label={t('loading')} />}
    </View>
  );
}

interface Props<Data> {
  load: Load<Data>;
  /** The heights of the cards to come. */
  skeleton?: number[];
  children(data: Data): ReactNode;
}

function Content({draw}: {draw(): ReactNode}): ReactNode {
  return draw();
}

/** Skeletons while something loads, Retry if it fails, and then its content. */
export function Loaded<Data>({
  load,
  skeleton = [160],
  children,
}: Props<Data>): ReactNode {
  switch (load.state) {
    case 'loading':
      return skeleton.map((height, index) => (
        <Skeleton
          key={index}
          height={height}
          progress={index === 0 ? load.progress : 0}
        />
      ));
    case 'failed':
      return <Failure onRetry={load.retry} />;
    case 'ready':
      return (
        <Boundary>
          <Content draw={() => children(load.data)} />
        </Boundary>
      );
  }
}
