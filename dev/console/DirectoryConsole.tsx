import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ComponentType, type ReactElement} from 'react';
import {BookingsPanel} from './BookingsPanel';
import {BookPanel} from './BookPanel';
import type {ConsoleView, PanelProps, TabTitle} from './consoleView';
import {LawyersPanel} from './LawyersPanel';
import {MailboxPanel} from './MailboxPanel';
import {createConsoleQueryClient} from './queryClient';
import {ReportsPanel} from './ReportsPanel';

const PANELS: Record<TabTitle, ComponentType<PanelProps>> = {
  Book: BookPanel,
  'Client bookings': BookingsPanel,
  Lawyers: LawyersPanel,
  Reports: ReportsPanel,
  Mailbox: MailboxPanel,
};

/** Stands in for the public directory and its moderator, by calling the server's real routes. */
export function DirectoryConsole(): ReactElement {
  const [queryClient] = useState(createConsoleQueryClient);
  const [view, setView] = useState<ConsoleView>({tabTitle: 'Book'});
  const Panel = PANELS[view.tabTitle];

  function updateView(changes: Partial<ConsoleView>): void {
    setView(current => ({...current, ...changes}));
  }

  return (
    <QueryClientProvider client={queryClient}>
      <section className="card stack">
        <header className="inline">
          <h2>Directory console</h2>
          <p>Act as a client of the public directory, or as its moderator.</p>
        </header>
        <div role="tablist">
          {(Object.keys(PANELS) as TabTitle[]).map(tabTitle => (
            <button
              key={tabTitle}
              role="tab"
              aria-selected={tabTitle === view.tabTitle}
              onClick={() => updateView({tabTitle})}>
              {tabTitle}
            </button>
          ))}
        </div>
        <div role="tabpanel" className="stack" aria-label={view.tabTitle}>
          <Panel view={view} updateView={updateView} />
        </div>
      </section>
    </QueryClientProvider>
  );
}
