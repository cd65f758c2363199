import { useControl, useStudio } from './studioHooks';

export default function Inbox() {
  const { phone } = useStudio();
  const [{ messages = [] } = {}] = useControl('/mail');
  return (
    <section>
      <h2>Mail that the server has sent</h2>
      {!messages.length && (
        <p className="hint">Sign-in links and codes arrive here.</p>
      )}
      {messages.map(({ id, to, subject, html, link, code }) => (
        <article key={id} className="mail">
          <div className="setting">
            <b>{subject}</b>
            {code && <code>{code}</code>}
            {link && (
              <button onClick={() => phone.openLink(link)}>Open link</button>
            )}
          </div>
          <details>
            <summary className="hint">To {to}</summary>
            <iframe sandbox="" title={subject} srcDoc={html} />
          </details>
        </article>
      ))}
    </section>
  );
}
