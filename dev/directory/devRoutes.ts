// Calls dev/dev_server/router.py, which is not in the OpenAPI file.
import {sendRequest} from '../../src/api/sendRequest';

export interface StoredMail {
  id: string;
  recipient: string;
  subject: string;
  text: string;
  html: string;
  /** The content of the `.ics` attachment. */
  calendar: string | null;
}

export interface DirectoryAccount {
  directoryClientId: string;
  fullName: string;
  hasProposal: boolean;
}

export function listDirectoryAccounts(): Promise<DirectoryAccount[]> {
  return sendRequest({url: '/dev/clients', method: 'GET'});
}

/** Returns sent mail, newest first. */
export function listMail(recipient?: string): Promise<StoredMail[]> {
  return sendRequest({url: '/dev/mail', method: 'GET', params: {recipient}});
}

export function setAppointmentStart(
  appointmentId: string,
  startsAt: string,
): Promise<void> {
  return sendRequest({
    url: `/dev/appointments/${appointmentId}/start`,
    method: 'PUT',
    data: {startsAt},
  });
}
