import {
  EMAIL_CODE_LENGTH,
  emailCodeRules,
  PROOF_LIFE_MINUTES,
} from '@zoneahead/core/schemas/account';
import { useCountdown } from '../../hooks/useCountdown';
import { useRuledForm } from '../../hooks/useRuledForm';
import { toastDone } from '../../utils/toasts';
import ActionButton from '../common/ActionButton';
import TextField from '../common/TextField';
import Words from '../common/Words';
import Column from '../layout/Column';
import { sending } from './accountFields';
import FormFault from './FormFault';
import Introduction from './Introduction';

const RESEND_WAIT_S = 30;
const SPACED_DIGITS = { fontSize: 22, fontWeight: '700', letterSpacing: 8 };

/**
 * Takes the code from an email. `request` is the task that sent the form `sent`,
 * and `check` is the task that is given the code.
 */
export default function CodeForm({ purpose, sent, request, check, onRetype }) {
  const { email } = sent;
  const form = useRuledForm(emailCodeRules, { code: '' }, check.fault);
  const [waitS, restartWait] = useCountdown(RESEND_WAIT_S);
  const submit = form.handleSubmit(({ code }) =>
    check.run({ purpose, email, code }),
  );

  function type(code) {
    form.setValue('code', code);
    form.clearErrors();
    if (!check.isBusy && emailCodeRules.isValidSync({ code })) submit();
  }

  async function resend() {
    if (!(await request.run(sent)).ok) return;
    form.reset();
    restartWait();
    toastDone('Sent. Use the newest email.');
  }

  function retype() {
    check.reset();
    onRetype();
  }

  return (
    <>
      <Introduction icon="email-fast" title="Check your email">
        We've written to <Words kind="title">{email}</Words>. Tap the link in
        it, or type its code here.
      </Introduction>
      <TextField
        autoFocus
        control={form.control}
        name="code"
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        hint={`It works for ${PROOF_LIFE_MINUTES[purpose]} minutes. Not there? Look in your junk folder.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        contentStyle={SPACED_DIGITS}
        onChangeText={type}
        // Leaving to fetch the code is no mistake, so it raises no error.
        onBlur={undefined}
        {...sending(submit)}
      />
      <FormFault fault={request.fault ?? check.fault} form={form} />
      <Column gap="xs">
        <ActionButton label="Continue" isBusy={check.isBusy} onPress={submit} />
        <ActionButton
          look="plain"
          scale="small"
          label={waitS ? `Send a new email in ${waitS} s` : 'Send a new email'}
          disabled={waitS > 0}
          isBusy={request.isBusy}
          onPress={resend}
        />
        <ActionButton
          look="plain"
          scale="small"
          label="Use a different address"
          onPress={retype}
        />
      </Column>
    </>
  );
}
