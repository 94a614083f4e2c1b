import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { AddPhotoButton } from '@/components/photos/AddPhotoButton';
import { DraggableCell, type Point } from '@/components/photos/DraggableCell';
import { getPhotoKey, type FormPhoto } from '@/components/photos/formPhoto';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { usePhotoSelection } from '@/components/photos/usePhotoSelection';
import { moveItem } from '@/lib/moveItem';
import { spacing } from '@/theme/tokens';

const GAP = spacing.sm;
const MIN_TILE_SIZE = 80;

interface PhotoPickerProps {
  photos: FormPhoto[];
  maxCount: number;
  onChange: (photos: FormPhoto[]) => void;
}

interface Grid {
  tileSize: number;
  getPosition: (index: number) => Point;
  getNearestIndex: (position: Point) => number;
}

function createGrid(width: number): Grid {
  const columnCount = Math.max(1, Math.floor((width + GAP) / (MIN_TILE_SIZE + GAP)));
  const stride = (width + GAP) / columnCount;
  return {
    tileSize: stride - GAP,
    getPosition: (index) => ({
      x: (index % columnCount) * stride,
      y: Math.floor(index / columnCount) * stride,
    }),
    getNearestIndex: ({ x, y }) =>
      Math.max(0, Math.round(y / stride)) * columnCount +
      clamp(Math.round(x / stride), 0, columnCount - 1),
  };
}

/** A reorderable grid of up to `maxCount` photos. The first is the cover. */
export function PhotoPicker({ photos, maxCount, onChange }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation('photos');
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * spacing.gutter);
  const { isImporting, showSourceMenu } = usePhotoSelection(maxCount - photos.length, (added) =>
    onChange([...photos, ...added]),
  );
  const addButtonProps = { label: t('addPhotos'), isBusy: isImporting, onPress: showSourceMenu };
  if (photos.length === 0) {
    return <AddPhotoButton {...addButtonProps} title={t('addPhotos')} style={styles.emptyButton} />;
  }

  const { tileSize, getPosition, getNearestIndex } = createGrid(width);
  const canAdd = photos.length < maxCount;
  const lastPosition = getPosition(canAdd ? photos.length : photos.length - 1);

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      // An import appends to the photos as they were at its start, so edits wait for it.
      style={{ height: lastPosition.y + tileSize, pointerEvents: isImporting ? 'none' : 'auto' }}
    >
      {photos.map((photo, index) => (
        <DraggableCell
          key={getPhotoKey(photo)}
          testID={`photo-drag-${index}`}
          position={getPosition(index)}
          size={tileSize}
          onDrop={(position) => onChange(moveItem(photos, photo, getNearestIndex(position)))}
        >
          <PhotoTile
            photo={photo}
            index={index}
            photoCount={photos.length}
            onMove={(targetIndex) => onChange(moveItem(photos, photo, targetIndex))}
            onRemove={() => onChange(photos.filter((other) => other !== photo))}
          />
        </DraggableCell>
      ))}
      {canAdd && (
        <AddPhotoButton
          {...addButtonProps}
          style={{ left: lastPosition.x, top: lastPosition.y, width: tileSize, height: tileSize }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyButton: { height: 132 },
});
