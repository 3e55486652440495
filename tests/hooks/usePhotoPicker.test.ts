import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as imagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { PhotoSource } from '../../services/photoPicker';
import { showToast } from '../../utils/toast';

const mockResize = jest.fn();

jest.mock('../../utils/toast');
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: mockResize,
      release: jest.fn(),
      async renderAsync() {
        if (uri === 'damaged') throw new Error('Cannot decode');
        return { release: jest.fn(), saveAsync: async () => ({ uri: `${uri}.jpg` }) };
      },
    }),
  },
}));

const picker = jest.mocked(imagePicker);
const onPhoto = jest.fn();

beforeEach(() => jest.clearAllMocks());

function buildResult(...uris: string[]): imagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 3000, height: 4000 })) };
}

async function pickFromSource(source: PhotoSource, photoCount = 0) {
  const { result } = renderHook(() => usePhotoPicker({ photoCount, maxPhotoCount: 10, onPhoto }));
  await act(() => result.current.pickFromSource(source));
}

it('shrinks the longer side of a camera photo to 1,600 pixels', async () => {
  picker.launchCameraAsync.mockResolvedValue(buildResult('room'));

  await pickFromSource('camera');

  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect(onPhoto.mock.calls).toEqual([['room.jpg']]);
});

it('adds the photos that fit and names the limit', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult('first', 'second'));

  await pickFromSource('library', 9);

  expect(onPhoto.mock.calls).toEqual([['first.jpg']]);
  expect(showToast).toHaveBeenCalledWith('error', 'Maximum 10 photos');
});

it('adds the other photos when one cannot be decoded', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult('damaged', 'room'));

  await pickFromSource('library');

  expect(onPhoto.mock.calls).toEqual([['room.jpg']]);
  expect(showToast).toHaveBeenCalledWith('error', expect.stringContaining('could not add a photo'));
});

it('does nothing when the user cancels', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await pickFromSource('library');

  expect(onPhoto).not.toHaveBeenCalled();
  expect(showToast).not.toHaveBeenCalled();
});

it('reports a picker that fails to open', async () => {
  picker.launchCameraAsync.mockRejectedValue(new Error('No camera app'));

  await pickFromSource('camera');

  expect(showToast).toHaveBeenCalledWith('error', expect.stringContaining('from your camera'));
});

it('offers Settings when the camera permission is denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  } as imagePicker.CameraPermissionResponse);

  await pickFromSource('camera');

  expect(showToast).toHaveBeenCalledWith('error', 'The camera is off for Chaabi.', {
    label: 'Settings',
    onPress: openSettings,
  });
});

it('recovers a photo that was taken while Android had destroyed the activity', async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce(buildResult('room'));

  renderHook(() => usePhotoPicker({ photoCount: 0, maxPhotoCount: 10, onPhoto }));

  await waitFor(() => expect(onPhoto).toHaveBeenCalledWith('room.jpg'));
});
