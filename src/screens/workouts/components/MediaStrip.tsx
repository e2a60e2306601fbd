import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import type {WorkoutMedia} from '../../../models/workoutRecording';

const styles = StyleSheet.create({
  list: {marginHorizontal: -16},
  content: {paddingHorizontal: 16, gap: 8},
});

interface Props {
  media: readonly WorkoutMedia[];
  renderItem(item: WorkoutMedia): ReactElement;
}

/** A virtualised row that scrolls to the edges of its card. */
export function MediaStrip({media, renderItem}: Props): ReactElement {
  return (
    <FlatList
      horizontal
      data={media}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      keyExtractor={item => item.uri}
      renderItem={({item}) => renderItem(item)}
    />
  );
}
