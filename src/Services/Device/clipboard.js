import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  /** @param {string} text */
  setText: text => Clipboard.setString(text),
};
