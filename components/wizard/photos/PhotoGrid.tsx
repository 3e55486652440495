import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../../constants/theme';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { moveDraftPhoto } from '../../../services/drafts/draftEdits';
import { getPhotoIds } from '../../../services/drafts/draftState';
import { moveItem } from '../../../utils/arrays';
import {
  findNearestPhotoIndex,
  getAddButtonCell,
  getPhotoCell,
  type Point,
} from '../../../utils/photoGridLayout';
import { DraggableCell } from './DraggableCell';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  form: WizardForm;
  onSelect: (index: number) => void;
  addButton: ReactNode;
}

export function PhotoGrid({ form, onSelect, addButton }: PhotoGridProps): ReactNode {
  const gridWidth = useWindowDimensions().width - 2 * GUTTER;
  const [drag, setDrag] = useState<{ photoId: string; toIndex: number } | null>(null);
  const { photos } = form.draft;
  // During a drag the cells show the order that a drop would give. The draft changes only on the drop.
  const displayedIds = drag
    ? moveItem(getPhotoIds(photos), drag.photoId, drag.toIndex)
    : getPhotoIds(photos);
  const addCell = getAddButtonCell(photos.length, gridWidth);

  function previewMove(photoId: string, point: Point): void {
    const toIndex = findNearestPhotoIndex(point, photos.length, gridWidth);
    setDrag((current) => (current?.toIndex === toIndex ? current : { photoId, toIndex }));
  }

  function finishMove(photoId: string, point: Point | null): void {
    setDrag(null);
    if (!point) return;
    const toIndex = findNearestPhotoIndex(point, photos.length, gridWidth);
    form.editDraft((draft) => moveDraftPhoto(draft, photoId, toIndex));
  }

  return (
    <View style={{ height: addCell.y + addCell.height }}>
      {photos.map((photo) => {
        const index = displayedIds.indexOf(photo.id);
        return (
          <DraggableCell
            key={photo.id}
            cell={getPhotoCell(index, gridWidth)}
            draggedSize={getPhotoCell(1, gridWidth).width}
            onDrag={(point) => previewMove(photo.id, point)}
            onDragEnd={(point) => finishMove(photo.id, point)}>
            <PhotoTile
              form={form}
              photo={photo}
              index={index}
              isDragged={drag?.photoId === photo.id}
              onPress={() => onSelect(index)}
            />
          </DraggableCell>
        );
      })}
      <View
        style={{ left: addCell.x, top: addCell.y, width: addCell.width, height: addCell.height }}
        className="absolute">
        {addButton}
      </View>
    </View>
  );
}
