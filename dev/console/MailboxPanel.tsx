import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {listMail, type StoredMail} from '../directory/devRoutes';
import type {PanelProps} from './consoleView';
import {QueryList} from './controls';
import {openMailLink} from './openMailLink';

interface MailViewProps {
  mail: StoredMail;
  onOpenLink: (url: string) => void;
}

function MailView({mail, onOpenLink}: MailViewProps): ReactElement {
  function redirectLinks(frame: HTMLIFrameElement): void {
    for (const link of frame.contentDocument!.links) {
      link.addEventListener('click', event => {
        event.preventDefault();
        onOpenLink(link.href);
      });
    }
  }

  return (
    <article>
      <iframe
        title="Mail"
        sandbox="allow-same-origin"
        srcDoc={mail.html}
        onLoad={event => redirectLinks(event.currentTarget)}
      />
      {mail.calendar && (
        <a
          download="appointment.ics"
          href={`data:text/calendar,${encodeURIComponent(mail.calendar)}`}>
          Download the calendar attachment
        </a>
      )}
    </article>
  );
}

export function MailboxPanel({updateView}: PanelProps): ReactElement {
  const [chosenMail, setChosenMail] = useState<StoredMail>();
  const query = useQuery({queryKey: ['mail'], queryFn: () => listMail()});
  const openMail = chosenMail ?? query.data?.[0];

  return (
    <QueryList
      query={query}
      emptyText="No mail yet. Bookings and password resets send some.">
      {mails => (
        <div className="mailbox">
          <ul>
            {mails.map(mail => (
              <li key={mail.id}>
                <button
                  className="choice"
                  aria-pressed={mail.id === openMail?.id}
                  onClick={() => setChosenMail(mail)}>
                  <strong>{mail.subject}</strong> {mail.recipient}
                </button>
              </li>
            ))}
          </ul>
          {openMail && (
            <MailView
              mail={openMail}
              onOpenLink={url => openMailLink(url, updateView)}
            />
          )}
        </div>
      )}
    </QueryList>
  );
}
