import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android reads the whole tag as a language name, and would find no voice for "hi-IN".
const voiceFor = (language) => (Platform.OS === 'android' ? language : `${language}-IN`);

export const speech = {
  async speak(text, language) {
    // Otherwise the new text waits behind what is being read.
    await Speech.stop();
    await new Promise((resolve, reject) => {
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        language: voiceFor(language),
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop: () => Speech.stop(),
};
