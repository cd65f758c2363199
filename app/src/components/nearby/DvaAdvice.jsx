import LinkButton from '../common/LinkButton';
import StateMessage from '../common/StateMessage';

const DVA_GUIDE = 'https://www.nidirect.gov.uk/articles/how-mot-scheme-works';

export default function DvaAdvice() {
  return (
    <StateMessage
      icon="bank-outline"
      title="In Northern Ireland, book with the DVA"
      message="MOTs there are done only at Driver & Vehicle Agency test centres, not at garages."
    >
      <LinkButton look="main" label="How to book" url={DVA_GUIDE} />
    </StateMessage>
  );
}
