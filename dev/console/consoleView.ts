export type TabTitle =
  'Book' | 'Client bookings' | 'Lawyers' | 'Reports' | 'Mailbox';

/** The open tab, and the selections that persist across tabs. */
export interface ConsoleView {
  tabTitle: TabTitle;
  lawyerId?: string;
  clientId?: string;
}

export interface PanelProps {
  view: ConsoleView;
  updateView: (changes: Partial<ConsoleView>) => void;
}
