import Notice from '../common/Notice';

/** Why a form was not accepted, unless one of its fields already says so. */
export default function FormFault({ fault, form }) {
  const isBesideField = Object.keys(fault?.fields ?? {}).some(
    name => form?.getValues(name) !== undefined,
  );
  if (!fault || isBesideField) return null;
  return <Notice tone="danger" message={fault.message} />;
}
