import Notice from '../common/Notice';
import { COMPLIANCE_LOOKS } from './vehicleLooks';

export default function ComplianceVerdict({ verdict, children }) {
  const { label, ...look } = COMPLIANCE_LOOKS[verdict.isCompliant];
  return (
    <Notice title={label} message={verdict.reason} {...look}>
      {children}
    </Notice>
  );
}
