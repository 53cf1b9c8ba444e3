import {useTranslation} from 'react-i18next';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {Column, Row} from '../../Common/Layout';

/**
 * Asks, in a sheet's footer, whether to discard typed text. It is not a dialog: when two nested
 * Modals unmount together, iOS can leave the outer one presented, which blocks every touch.
 */
export function DiscardPrompt({onConfirm, onCancel}) {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        role="alert"
        aria-live="assertive"
        tone="warning"
        icon="alert-outline"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
      />
      <Row gap="sm">
        <Column isFlexible>
          <Button
            isCompact
            variant="secondary"
            title={t('common.discard.cancel')}
            onPress={() => onCancel()}
          />
        </Column>
        <Button
          isCompact
          variant="danger"
          title={t('common.discard.confirm')}
          onPress={() => onConfirm()}
        />
      </Row>
    </>
  );
}
