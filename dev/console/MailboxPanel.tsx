import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {listMail, type StoredMail} from '../directory/devRoutes';
import {QueryList} from './controls';
import {getPhoneWindow} from './PhoneFrame';

/** A browser cannot open `foja://`, so this passes the handover page's link to the phone frame. */
async function openInPhone(handoverUrl: string): Promise<void> {
  const html = await (await fetch(handoverUrl)).text();
  const handoverPage = new DOMParser().parseFromString(html, 'text/html');
  const appLink =
    handoverPage.querySelector<HTMLAnchorElement>('a[href^="foja:"]')!;
  getPhoneWindow().phone.fakes.links.emitUrl(appLink.href);
}

function redirectLinks(frame: HTMLIFrameElement): void {
  for (const link of frame.contentDocument!.links) {
    link.addEventListener('click', event => {
      event.preventDefault();
      if (link.pathname.startsWith('/open/')) {
        void openInPhone(link.href);
      } else {
        window.open(link.href);
      }
    });
  }
}

function MailView({mail}: {mail: StoredMail}): ReactElement {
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

export function MailboxPanel(): ReactElement {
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
          {openMail && <MailView mail={openMail} />}
        </div>
      )}
    </QueryList>
  );
}
