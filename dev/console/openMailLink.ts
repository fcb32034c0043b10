import {getDirectoryAppointment} from '../../src/api/generated/client';
import type {PanelProps} from './consoleView';
import {getPhoneWindow} from './PhoneFrame';

/** A browser cannot open `foja://`, so this passes the handover page's link to the phone frame. */
async function openInPhone(handoverUrl: string): Promise<void> {
  const html = await (await fetch(handoverUrl)).text();
  const handoverPage = new DOMParser().parseFromString(html, 'text/html');
  const appLink =
    handoverPage.querySelector<HTMLAnchorElement>('a[href^="foja:"]')!;
  getPhoneWindow().phone.fakes.links.emitUrl(appLink.href);
}

/** Opens an app link in the phone, a directory link in the console, and any other in a new tab. */
export async function openMailLink(
  url: string,
  updateView: PanelProps['updateView'],
): Promise<void> {
  const [, section, recordId] = new URL(url).pathname.split('/');
  if (section === 'open') {
    await openInPhone(url);
  } else if (section === 'appointments') {
    const {directoryClientId} = await getDirectoryAppointment(recordId);
    updateView({tabTitle: 'Client bookings', clientId: directoryClientId});
  } else if (section === 'lawyers') {
    updateView({tabTitle: 'Book', lawyerId: recordId});
  } else {
    window.open(url);
  }
}
