import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useExclusiveAction} from '../../../Hooks/useExclusiveAction';
import {useIsOffline} from '../../../Hooks/useIsOffline';
import {Button} from '../../Common/Button';
import {ErrorBanner} from '../../Common/ErrorBanner';
import {OfflineReason} from '../../Common/OfflineReason';
import {BottomSheet} from '../../Sheets/BottomSheet';
import {DiscardPrompt} from './DiscardPrompt';

/**
 * A sheet around a short `form`. It submits once at a time, stays open until the reply has
 * arrived, and asks before it discards typed text.
 */
export function FormSheet({
  form,
  title,
  submitTitle,
  submitVariant,
  error,
  onSubmit,
  onClose,
  children,
}) {
  const isOffline = useIsOffline();
  const {isDirty} = useFormState({control: form.control});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [submitForm, isSubmitting] = useExclusiveAction(
    form.handleSubmit(values => onSubmit(values)),
  );

  function handleClose() {
    if (isSubmitting) {
      return;
    }
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={handleClose}
      footer={
        isConfirmingDiscard ? (
          <DiscardPrompt
            onConfirm={onClose}
            onCancel={() => setIsConfirmingDiscard(false)}
          />
        ) : (
          <>
            <ErrorBanner error={error} onRetry={submitForm} />
            <OfflineReason />
            <Button
              variant={submitVariant}
              title={submitTitle}
              isLoading={isSubmitting}
              isDisabled={isOffline}
              onPress={submitForm}
            />
          </>
        )
      }>
      {children}
    </BottomSheet>
  );
}
