import ICAL from 'ical.js';

interface FeedEvent {
  uid: string;
  summary: string;
  start: Date;
  end: Date;
}

/** Downloads a feed without credentials and parses it with a library that the server does not use. */
export async function readFeedEvents(url: string): Promise<FeedEvent[]> {
  const response = await fetch(url);
  return ICAL.Component.fromString(await response.text())
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component))
    .map(({uid, summary, startDate, endDate}) => ({
      uid,
      summary,
      start: startDate.toJSDate(),
      end: endDate.toJSDate(),
    }));
}
