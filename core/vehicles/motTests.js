/** Tests are newest first. */
export const hasFailedLatestMot = ({ tests }) => tests[0]?.result === 'FAILED';

const MANUAL_SECTION = / \(\d+\.\d+\.[\w.]+(?: ?\(\w+\))*\)$/;

/** A defect's text without its section of the tester's manual: (5.2.3 (e)). */
export const plainDefect = text => text.replace(MANUAL_SECTION, '');
