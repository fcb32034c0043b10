import {expect} from '@playwright/test';
import {listMail, type StoredMail} from '../../dev/directory/devRoutes';

/** Waits for the worker to send `recipient` a matching mail, and returns the newest one. */
export async function waitForMail(
  recipient: string,
  subjectPattern: RegExp = /./,
): Promise<StoredMail> {
  const findMail = async () =>
    (await listMail(recipient)).find(mail => subjectPattern.test(mail.subject));
  await expect
    .poll(findMail, `mail to ${recipient} matching ${subjectPattern}`)
    .toBeDefined();
  return (await findMail())!;
}

export function findLink(mail: StoredMail, path: string): string {
  const link = mail.text
    .match(/https?:\/\/\S+/g)
    ?.find(url => url.includes(path));
  if (link === undefined) {
    throw new Error(`Mail "${mail.subject}" has no link containing ${path}`);
  }
  return link;
}
