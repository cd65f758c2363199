import Icon from './Icon';
import { usePhoneState, usePhoneTime } from './studioHooks';

export default function StatusIsland() {
  const isOnline = usePhoneState('isOnline');
  const isDriving = usePhoneState('ongoing');
  return (
    <div className="island">
      {usePhoneTime('ddd HH:mm')}
      <span>
        {isDriving && <Icon name="navigation-variant" size={14} />}{' '}
        <Icon name={isOnline ? 'signal' : 'airplane'} size={14} />
      </span>
    </div>
  );
}
