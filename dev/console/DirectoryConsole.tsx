import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {BookingsPanel} from './BookingsPanel';
import {BookPanel} from './BookPanel';
import {LawyersPanel} from './LawyersPanel';
import {MailboxPanel} from './MailboxPanel';
import {createConsoleQueryClient} from './queryClient';
import {ReportsPanel} from './ReportsPanel';

const TABS = [
  {title: 'Book', Panel: BookPanel},
  {title: 'Client bookings', Panel: BookingsPanel},
  {title: 'Lawyers', Panel: LawyersPanel},
  {title: 'Reports', Panel: ReportsPanel},
  {title: 'Mailbox', Panel: MailboxPanel},
];

/** Stands in for the public directory and its moderator, by calling the server's real routes. */
export function DirectoryConsole(): ReactElement {
  const [queryClient] = useState(createConsoleQueryClient);
  const [activeTab, setActiveTab] = useState(TABS[0]);
  return (
    <QueryClientProvider client={queryClient}>
      <section className="card stack">
        <header className="inline">
          <h2>Directory console</h2>
          <p>Act as a client of the public directory, or as its moderator.</p>
        </header>
        <div role="tablist">
          {TABS.map(tab => (
            <button
              key={tab.title}
              role="tab"
              aria-selected={tab === activeTab}
              onClick={() => setActiveTab(tab)}>
              {tab.title}
            </button>
          ))}
        </div>
        <div role="tabpanel" className="stack" aria-label={activeTab.title}>
          <activeTab.Panel />
        </div>
      </section>
    </QueryClientProvider>
  );
}
