import { speech as realSpeech } from '../../../src/services/speech.js';
import { phone } from '../phoneState.js';

const MS_PER_CHARACTER = 60;

let endReading = () => {};

/** The real adapter. A browser with no voice stays silent for as long as the reading would take. */
export const speech = {
  speak(text, language) {
    endReading();
    phone.set({ lastSpeech: { text, language } });
    return new Promise((resolve) => {
      endReading = resolve;
      realSpeech
        .speak(text, language)
        .then(resolve, () => setTimeout(resolve, text.length * MS_PER_CHARACTER));
    });
  },
  stop() {
    endReading();
    return realSpeech.stop();
  },
};
