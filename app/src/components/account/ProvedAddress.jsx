import { useNavigation } from '@react-navigation/native';
import { useEvidenceCheck } from '../../hooks/useSignIn';
import LinkOutcome from './LinkOutcome';

/** Checks an emailed link or code, then shows `children({ email, isNew })`. */
export default function ProvedAddress({ purpose, evidence, children }) {
  const navigation = useNavigation();
  const { data, fault, isLoading, retry } = useEvidenceCheck(purpose, evidence);
  if (!isLoading && !fault) return children(data);
  return (
    <LinkOutcome
      fault={fault}
      onRetry={retry}
      onRenew={() => navigation.popTo('EmailEntry', { purpose })}
    />
  );
}
