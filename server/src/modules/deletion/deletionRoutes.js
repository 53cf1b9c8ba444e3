import {Router} from 'express';
import {sendSignInCode} from '../auth/signInCodeService.js';
import {
  hasFormMessage,
  renderCodeForm,
  renderDeletionResult,
  renderPhoneForm,
} from './deletionPages.js';
import {requestDeletion, requestDeletionByCode} from './deletionService.js';
import {renderPrivacyPage} from './privacyPage.js';

// After rate_limited, the code of an earlier request can still be valid.
const CODE_FORM_ERRORS = ['invalid_code', 'rate_limited'];

export function createDeletionRoutes(context) {
  const router = Router();

  async function submitDeletionForm({phone, code}, ipAddress) {
    if (code === undefined) {
      return renderCodeForm(await sendSignInCode(context, {phone, ipAddress}));
    }
    await requestDeletionByCode(context, {phone, code});
    return renderDeletionResult();
  }

  router.post('/me/deletion', async (req, res) => {
    await requestDeletion(context, req.profile);
    res.status(204).end();
  });

  router.get('/privacy', (req, res) => {
    res.send(renderPrivacyPage(context.config));
  });

  router.get('/account-deletion', (req, res) => {
    res.send(renderPhoneForm({phone: ''}));
  });

  router.post('/account-deletion', async (req, res) => {
    try {
      res.send(await submitDeletionForm(req.body, req.ip));
    } catch (error) {
      if (!hasFormMessage(error.code)) {
        throw error;
      }
      const renderForm = CODE_FORM_ERRORS.includes(error.code)
        ? renderCodeForm
        : renderPhoneForm;
      res
        .status(error.status)
        .send(renderForm({phone: req.body.phone, errorCode: error.code}));
    }
  });

  return router;
}
