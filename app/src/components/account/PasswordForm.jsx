import {
  newPasswordRules,
  passwordCheckRules,
} from '@zoneahead/core/schemas/account';
import { useRuledForm } from '../../hooks/useRuledForm';
import ActionButton from '../common/ActionButton';
import Column from '../layout/Column';
import {
  CurrentPasswordField,
  leadingTo,
  NewPasswordField,
  sending,
} from './accountFields';
import FormFault from './FormFault';

/** Gives `task` a new password, with the current one or else emailed `evidence`. */
export default function PasswordForm({ task, asksCurrent, evidence }) {
  const rules = passwordCheckRules(asksCurrent).concat(newPasswordRules);
  const form = useRuledForm(rules, { password: '' }, task.fault);
  const submit = form.handleSubmit(typed =>
    task.run({ ...evidence, ...typed }),
  );
  return (
    <>
      <Column>
        {asksCurrent && (
          <CurrentPasswordField
            control={form.control}
            hint="Forgotten it? Sign out, then tap “Forgot password?”"
            {...leadingTo(form, 'password')}
          />
        )}
        <NewPasswordField control={form.control} {...sending(submit)} />
      </Column>
      <FormFault fault={task.fault} form={form} />
      <ActionButton
        label="Save password"
        isBusy={task.isBusy}
        onPress={submit}
      />
    </>
  );
}
