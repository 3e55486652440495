import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PhotoPicker } from '../../hooks/usePhotoPicker';
import { MenuRow, Sheet } from '../common';

interface PhotoSourceSheetProps {
  picker: PhotoPicker;
}

export function PhotoSourceSheet({ picker }: PhotoSourceSheetProps): ReactNode {
  return (
    <Sheet isOpen={picker.isSheetOpen} onClose={picker.closeSheet} title="Add photos">
      <View>
        <MenuRow
          variant="action"
          icon="images-outline"
          label="Choose from library"
          onPress={() => picker.pickFromSource('library')}
        />
        <MenuRow
          variant="action"
          icon="camera-outline"
          label="Take a photo"
          onPress={() => picker.pickFromSource('camera')}
        />
      </View>
    </Sheet>
  );
}
