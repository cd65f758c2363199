import { useDevice } from '../../hooks/useDevice';
import { toastProblem } from '../../utils/toasts';
import ActionButton from './ActionButton';

const domainOf = url =>
  /^https:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/.exec(url)?.[1];

/** Opens a website. Its domain is shown, since copycat payment sites abound. */
export default function LinkButton({ label, url, ...button }) {
  const { links } = useDevice();
  const open = () =>
    links
      .open(url)
      .catch(() => toastProblem(`Couldn't open ${domainOf(url)}.`, open));
  return (
    <ActionButton
      role="link"
      look="tonal"
      scale="small"
      icon="open-in-new"
      label={`${label} at ${domainOf(url)}`}
      onPress={open}
      {...button}
    />
  );
}
