import Clipboard from '@react-native-clipboard/clipboard';
import {clipboard} from '../../../src/Services/Device/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

it('writes the text to the system clipboard', () => {
  clipboard.setText('LB-4F7K2Q');

  expect(Clipboard.setString).toHaveBeenCalledWith('LB-4F7K2Q');
});
