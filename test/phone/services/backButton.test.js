import { BackHandler } from 'react-native';
import { takeBackButton } from '../../../src/services/backButton.js';

test('Back is kept from the system until it is handed back', () => {
  const [onBack, remove] = [jest.fn(), jest.fn()];
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const handBack = takeBackButton(onBack);
  const [event, press] = listen.mock.lastCall;
  expect([event, press(), onBack.mock.calls.length]).toEqual(['hardwareBackPress', true, 1]);
  handBack();
  expect(remove).toHaveBeenCalled();
});
