import {Linking} from 'react-native';
import {useExclusiveAction} from './useExclusiveAction';

/**
 * Downloads a spreadsheet through the phone's browser.
 * @param {object} endpoint A mutation that takes `argument` and returns a signed `url`.
 */
export function useExport(endpoint, argument) {
  const [createExport, {error}] = endpoint.useMutation();
  const [startExport, isExporting] = useExclusiveAction(async () => {
    const {data} = await createExport(argument);
    if (data) {
      await Linking.openURL(data.url);
    }
  });

  return {startExport, isExporting, error};
}
