import {useTranslation} from 'react-i18next';
import {useDeviceAdapters} from '../../Hooks/useDeviceAdapters';
import {Button} from './Button';
import {useToast} from './Toast';

/** Copies `text` to the clipboard. `label` names what is copied. */
export function CopyButton({label, text}) {
  const {t} = useTranslation();
  const {clipboard} = useDeviceAdapters();
  const showToast = useToast();

  function handlePress() {
    clipboard.setText(text);
    showToast(t('common.copied', {label}));
  }

  return (
    <Button
      isCompact
      variant="tonal"
      icon="content-copy"
      title={t('common.copy')}
      aria-label={`${t('common.copy')} ${label}`}
      onPress={handlePress}
    />
  );
}
