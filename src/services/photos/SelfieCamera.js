import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/** The front camera's preview. `ref.current.capture()` works once `onReady` has fired. */
export function SelfieCamera({ ref, style, onReady }) {
  const camera = useRef(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const { uri, width, height } = await camera.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  return <CameraView ref={camera} style={style} facing="front" onCameraReady={onReady} />;
}
