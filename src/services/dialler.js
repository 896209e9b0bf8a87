import * as Linking from 'expo-linking';

export const dialler = {
  // A comma is a pause, which a relay puts before an extension.
  call: (number) => Linking.openURL(`tel:${number.replace(/[^\d+,]/g, '')}`),
};
