import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { SelfieCamera } from '../../../src/services/photos/SelfieCamera.js';

test('the front camera says when it is ready, and captures a photo', async () => {
  const photo = { uri: 'file:///selfie.jpg', width: 900, height: 1200 };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ ...photo, format: 'jpg' });
  const [camera, onReady] = [createRef(), jest.fn()];
  render(<SelfieCamera ref={camera} onReady={onReady} />);

  const preview = screen.UNSAFE_getByType(CameraView);
  fireEvent(preview, 'cameraReady');

  expect(preview.props.facing).toBe('front');
  expect(onReady).toHaveBeenCalledTimes(1);
  expect(await camera.current.capture()).toEqual(photo);
});
