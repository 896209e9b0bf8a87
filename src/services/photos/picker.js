import * as ImagePicker from 'expo-image-picker';

const OPTIONS = { mediaTypes: ['images'] };

export const cameraDenied = () =>
  Object.assign(new Error('The camera permission is denied'), { code: 'camera_denied' });

function photoIn(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export const requestCameraPermission = async () =>
  (await ImagePicker.requestCameraPermissionsAsync()).granted;

// The system's photo picker needs no permission.
export const pickFromGallery = async () => photoIn(await ImagePicker.launchImageLibraryAsync(OPTIONS));

export async function pickFromCamera(subject) {
  if (!(await requestCameraPermission())) throw cameraDenied();
  const cameraType = subject === 'portrait' ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
  try {
    return photoIn(await ImagePicker.launchCameraAsync({ ...OPTIONS, cameraType }));
  } catch (error) {
    // Before Android 10 the picker also asks for storage, and that can be refused too.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? cameraDenied() : error;
  }
}

export const pendingPhoto = async () => photoIn(await ImagePicker.getPendingResultAsync());
